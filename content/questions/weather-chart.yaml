- number: 260
  text: Was liest du aus diesem Symbol der Wetterkarte ab?
  correct: Nordwestwind mit 3 Bft, keine Wolken.
  distractors:
    - Südostwind mit 3 Bft, keine Wolken.
    - Nordwestwind mit 2 Bft, keine Wolken.
    - Nordwestwind mit 3 Bft, ganz bedeckt.
  explanation: Der Schaft zeigt nach Nordwest, woher der Wind kommt, und der leere Kreis bedeutet wolkenlos. Eine lange Fieder zählt 2 Bft, eine kurze 1 Bft, zusammen 3.

- number: 265
  text: Wie deutest du diesen Ausschnitt einer Wetterkarte?
  correct: Hoch auf der Nordhalbkugel, Isobaren in hPa.
  distractors:
    - Hoch auf der Südhalbkugel, Isobaren in hPa.
    - Tief auf der Nordhalbkugel, Isobaren in hPa.
    - Hoch mit Zugrichtung Nordwest, Isobaren in hPa.
  explanation: Das H und der zum Kern steigende Druck (Isobaren in hPa) kennzeichnen ein Hoch; eine Zugrichtung ist nicht eingezeichnet. Die Meridiane laufen nach oben zusammen, wie auf der Nordhalbkugel.

- number: 266
  text: Welche Wetterlage erkennst du in dieser Karte?
  correct: Tief der Nordhalbkugel, die Warmfront läuft vor der Kaltfront.
  distractors:
    - Tief der Nordhalbkugel, die Kaltfront läuft vor der Warmfront.
    - Tief der Südhalbkugel, die Warmfront läuft vor der Kaltfront.
    - Hoch der Nordhalbkugel, die Kaltfront läuft vor der Warmfront.
  explanation: Um ein Tief der Nordhalbkugel strömen warme und kalte Luft gegen den Uhrzeigersinn. Die Warmfront (Halbkreise) läuft der Kaltfront (Dreiecke) voraus; die Isobaren nennen den Druck in hPa.
