- number: 62
  text: Du bringst eine Gasflasche an Bord. Wo bewahrst du sie auf?
  correct: Schattig an Deck, sonst im Gaskasten mit Öffnung unten nach außenbords.
  distractors:
    - Schattig an Deck, sonst im Gaskasten mit Öffnung oben nach außenbords.
    - Kühl tief im Schiff, sonst im Gaskasten mit Öffnung unten nach außenbords.
    - Schattig an Deck, sonst im Gaskasten mit Öffnung unten zur Bilge.
  explanation: Gasflaschen stehen am besten sonnengeschützt an Deck, sonst in einem eigenen, abgeschlossenen Raum. Weil das Gas absinkt, braucht er in Bodenhöhe eine Öffnung nach außenbords.

- number: 63
  text: Aus einer undichten Leitung strömt Propan oder Butan in die Kajüte. Wie verhält sich das Gas?
  correct: Es sinkt nach unten und wird mit Luft explosiv.
  distractors:
    - Es steigt zur Decke und wird mit Luft explosiv.
    - Es sinkt nach unten und wird mit Wasser explosiv.
    - Es steigt auf und entweicht durch die Luken.
  explanation: Propan und Butan sind schwerer als Luft. Sie sammeln sich unten im Rumpf und ergeben dort zusammen mit der Luft ein Gemisch, das ein Funke zur Explosion bringt.

- number: 64
  text: Unter Deck riecht es nach Gas. Wie reagierst du?
  correct: Gas abdrehen, lüften, Finger weg von Schaltern, Funk und Handy.
  distractors:
    - Leitung entleeren, lüften, Finger weg von Schaltern, Funk und Handy.
    - Gas abdrehen, den elektrischen Lüfter einschalten, nicht funken.
    - Gas abdrehen, lüften, aus der Kajüte per Handy Hilfe rufen.
  explanation: Stoppe zuerst die Gaszufuhr und lüfte gründlich. Elektrische Schalter, Funkgerät und Mobiltelefon bleiben tabu, denn schon ein kleiner Funke kann das Gemisch zünden.

- number: 65
  text: Du willst die Gasanlage an Bord in Betrieb nehmen. Was gilt, bevor du Haupthahn und Absperrventile öffnest?
  correct: Sie muss abgenommen und an Leitungen und Anschlüssen dicht sein.
  distractors:
    - Sie muss abgenommen sein und von einer Fachkraft gestartet werden.
    - Sie muss dicht sein; eine Abnahme brauchen erst gewerbliche Boote.
    - Sie muss vollständig entleert und mit Luft durchgespült worden sein.
  explanation: Sicher ist nur eine abgenommene Anlage mit dichten Leitungen und Anschlüssen. Dann öffnest du Haupthahn und Absperrventile selbst; eine Fachkraft braucht es dafür nicht.

- number: 66
  text: Das Essen ist fertig, du brauchst die Gasanlage nicht mehr. Wie setzt du sie außer Betrieb?
  correct: Du drehst die Absperrventile und den Haupthahn zu.
  distractors:
    - Du drehst den Regler am Kocher zu, mehr nicht.
    - Du lässt das restliche Gas aus der Flasche ab.
    - Du spülst die Leitungen, bis sie gasfrei sind.
  explanation: Sind Haupthahn und Absperrventile geschlossen, kann auch bei einem Leck kein Gas nachströmen. Entleeren musst du weder Anlage noch Flasche.
