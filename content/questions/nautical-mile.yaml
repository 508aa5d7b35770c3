- number: 239
  text: Du hast eine Strecke in den Kartenzirkel genommen. Wo liest du ab, wie viele Seemeilen es sind?
  correct: Am seitlichen Kartenrand, auf der Breite deines Standorts.
  distractors:
    - Am unteren Kartenrand, auf der Länge deines Standorts.
    - Am seitlichen Kartenrand, ganz oben in der Ecke der Karte.
    - An der Gradteilung der nächstgelegenen Kompassrose.
  explanation: Eine Breitenminute am linken oder rechten Rand ist eine Seemeile. Weil die Karte zu den Polen hin gedehnt ist, misst du auf der Höhe deines Standorts.

- number: 240
  text: Wovon ist die Seemeile abgeleitet, und wie viele Meter misst sie?
  correct: 'Von einer Bogenminute auf einem Großkreis: 1.852 m.'
  distractors:
    - 'Von einer Bogenminute auf einem Großkreis: 1.609 m.'
    - 'Von einer Bogensekunde auf einem Großkreis: 1.852 m.'
    - 'Von einer Bogenminute auf 54° Nord: 1.089 m.'
  explanation: 'Ein größter Kreis der Erde (Großkreis) misst rund 40.000 km und hat 21.600 Bogenminuten. Auf eine Bogenminute entfallen also 1.852 m: eine Seemeile.'

- number: 241
  text: Dein Boot läuft 6 Knoten. Was heißt das?
  correct: Es schafft 6 Seemeilen pro Stunde.
  distractors:
    - Es schafft 6 Kilometer pro Stunde.
    - Es schafft 6 Meter pro Sekunde.
    - Es schafft 6 Kabellängen pro Minute.
  explanation: Ein Knoten ist eine Seemeile pro Stunde, also 1,852 km/h. Die Zahl der Knoten sagt dir direkt, wie viele Seemeilen du in einer Stunde zurücklegst.
