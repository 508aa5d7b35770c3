- number: 156
  text: Was zählt nach SeeSchStrO und EmsSchO als Fahrwasser?
  correct: Flächen mit durchgehender Seitenbezeichnung, auf Flüssen auch unbezeichnete Durchgangsstrecken.
  distractors:
    - Flächen mit genug Tiefe für Seeschiffe, auf Flüssen auch alle Strecken mit genug Tiefe für Binnenschiffe.
    - Flächen, auf denen du ein Sportboot mit Motor nur mit Führerschein fahren darfst.
    - Nur Flächen mit durchgehender Seitenbezeichnung, auf Flüssen ebenso wie vor der Küste.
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
  correct: Das Motorboot, egal von welcher Seite es kommt.
  distractors:
    - Das Motorboot, aber nur, wenn es von rechts kommt.
    - Ich, sofern ich das Fahrwasser unter Segeln quere.
    - Ich, sofern ich vorher ein Achtungssignal gebe.
  explanation: Vorfahrt hat, wer dem Fahrwasserverlauf folgt. Wer einläuft, quert, dreht oder seinen Anker- oder Liegeplatz verlässt, muss sie beachten und warten.

- number: 166
  text: Zwei Segelyachten kreuzen im Fahrwasser, keine folgt deutlich seiner Richtung. Wie weichen sie einander aus?
  correct: Nach den KVR, ohne Vorfahrtberechtigte zu behindern oder zu gefährden.
  distractors:
    - Nach den KVR, wobei der durchgehende Verkehr auf beide warten muss.
    - Nach der SeeSchStrO, wobei die von See kommende Yacht die Vorfahrt hat.
    - Nach der Binnenschifffahrtsstraßen-Ordnung, solange sie im Fahrwasser sind.
  explanation: Folgt keiner der Segler dem Fahrwasser, hat keiner Vorfahrt, und zwischen ihnen gelten die KVR. Der vorfahrtberechtigte Verkehr darf dadurch weder gefährdet noch behindert werden.
