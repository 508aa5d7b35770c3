- number: 235
  text: Auf dem Charterboot liegt eine Seekarte deines Reviers. Was prüfst du, bevor du nach ihr fährst?
  correct: Ob die neuesten Berichtigungen schon eingearbeitet sind.
  distractors:
    - Ob ihre Tiefen auf das Hochwasser bezogen sind.
    - Ob ihre Nummer noch zum Verlagskatalog passt.
    - Ob die Ablenkung deines Kompasses eingedruckt ist.
  explanation: Tonnen werden verlegt, Tiefen ändern sich, Wracks kommen hinzu. Verlassen kannst du dich nur auf eine Karte, die auf den neuesten Stand berichtigt ist.

- number: 236
  text: In einer deutschen Seekarte steht als Tiefe eine 4 mit einer kleinen, tiefgestellten 7. Was bedeutet das?
  correct: 4 Meter und 7 Dezimeter.
  distractors:
    - 4 Meter und 7 Zentimeter.
    - 4 Faden und 7 Fuß.
    - 4 Dezimeter und 7 Zentimeter.
  explanation: Deutsche Seekarten nennen Tiefen in Metern und Dezimetern. Die große Zahl steht für die Meter, die kleine, tiefgestellte Ziffer für die Dezimeter.

- number: 237
  text: Du stößt in der Seekarte auf ein Symbol und eine Abkürzung, die du nicht kennst. Wo schlägst du nach?
  correct: In der Karte 1 (INT 1).
  distractors:
    - Im Seehandbuch.
    - Im Leuchtfeuerverzeichnis.
    - In den Nachrichten für Seefahrer.
  explanation: 'Die Karte 1 (INT 1) ist die Legende zu allen deutschen Seekarten: ein Heft, das ihre Zeichen, Abkürzungen und Begriffe erklärt.'
