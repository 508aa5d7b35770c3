- number: 208
  text: Eines dieser Zeichen liegt auf deinem Kurs. Wie kommst du vorbei?
  correct: Mit Abstand auf beliebiger Seite; es ist eine Einzelgefahrenstelle.
  distractors:
    - Dicht daneben auf beliebiger Seite; es bezeichnet die Fahrwassermitte.
    - Nur auf der Südseite; die Gefahrenstelle liegt nördlich davon.
    - Nur auf der Nordseite; die Gefahrenstelle liegt südlich davon.
  explanation: Schwarz mit rotem Band und zwei schwarzen Bällen markiert eine Einzelgefahrenstelle. Sie ist eng begrenzt und lässt sich an allen Seiten passieren.

- number: 209
  text: Eine Tonne zeigt ein weißes Feuer mit der Kennung Fl(2). Was markiert sie?
  correct: Eine Einzelgefahrenstelle, die du ringsum passieren kannst.
  distractors:
    - Eine allgemeine Gefahrenstelle, die du östlich passieren musst.
    - Eine allgemeine Gefahrenstelle, die du südlich passieren musst.
    - Die Mitte eines Schifffahrtswegs mit tiefem Wasser.
  explanation: Zwei weiße Blitze passen zu den zwei Bällen des Einzelgefahrenzeichens, das an allen Seiten passiert werden kann. Kardinalzeichen funkeln dagegen.
