- number: 156
  text: Welche Wasserflächen zählen nach SeeSchStrO und EmsSchO als Fahrwasser?
  correct: Durchgehend seitlich bezeichnete, auf Flüssen auch unbezeichnete für den Durchgangsverkehr.
  distractors:
    - Ausschließlich die mit Tonnen bezeichneten, auch auf den Flüssen binnenwärts ihrer Mündung.
    - Alle, die tief genug für Seeschiffe sind, auf Flüssen auch die für Binnenschiffe.
    - Alle, auf denen Sportboote mit Motor nur mit Führerschein gefahren werden dürfen.
  explanation: Ein Fahrwasser erkennst du an der durchgehenden Seitenbezeichnung. Binnenwärts der Flussmündungen zählen auch unbezeichnete Flächen dazu, wenn sie der durchgehenden Schifffahrt dienen.

- number: 157
  text: Wonach richtet sich außerhalb des Watts, welche Seite eines Fahrwassers seine Steuerbordseite ist?
  correct: Sie liegt rechts, wenn man von See kommt.
  distractors:
    - Sie liegt links, wenn man von See kommt.
    - Sie liegt dort, wo die roten Tonnen liegen.
    - Sie wechselt mit der Richtung des Gezeitenstroms.
  explanation: Die Seiten sind aus der Sicht eines von See kommenden Schiffes benannt. An dessen Steuerbordseite liegen die grünen Tonnen mit den ungeraden Nummern.

- number: 158
  text: Dein Boot hat UKW-Sprechfunk. Wozu verpflichtet dich § 3 SeeSchStrO deshalb?
  correct: Die Meldungen der Verkehrszentrale abzuhören und zu berücksichtigen.
  distractors:
    - Der Verkehrszentrale bei Nebel regelmäßig meine Position zu melden.
    - Jede Meldung der Verkehrszentrale mit Uhrzeit ins Logbuch einzutragen.
    - Mich vor jedem Auslaufen bei der Verkehrszentrale anzumelden.
  explanation: Die Verkehrszentrale gibt Informationen, Hinweise und Warnungen für das Revier. Wer UKW an Bord hat, muss sie mithören und seine Fahrweise danach richten.

- number: 165
  text: Du verlässt deinen Ankerplatz und willst das Fahrwasser queren. Ein Motorboot folgt dem Fahrwasser. Wer hat Vorfahrt?
  correct: Das Motorboot, weil es dem Verlauf folgt.
  distractors:
    - Ich, sofern ich von seiner Steuerbordseite komme.
    - Ich, sofern ich vorher ein Achtungssignal gebe.
    - Ich, sofern ich unter Segeln fahre.
  explanation: Vorfahrt hat, wer dem Fahrwasserverlauf folgt. Wer einläuft, quert, dreht oder seinen Anker- oder Liegeplatz verlässt, muss sie beachten und warten.

- number: 166
  text: Zwei Segelyachten kreuzen im Fahrwasser, keine folgt deutlich seiner Richtung. Wie weichen sie einander aus?
  correct: Nach den KVR, ohne Vorfahrtberechtigte zu behindern oder zu gefährden.
  distractors:
    - Nach den KVR, wobei der durchgehende Verkehr auf beide warten muss.
    - Nach der SeeSchStrO, wobei die von See kommende Yacht die Vorfahrt hat.
    - Nach der Binnenschifffahrtsstraßen-Ordnung, solange sie im Fahrwasser sind.
  explanation: Folgt keiner der Segler dem Fahrwasser, hat keiner Vorfahrt, und zwischen ihnen gelten die KVR. Der vorfahrtberechtigte Verkehr darf dadurch weder gefährdet noch behindert werden.
