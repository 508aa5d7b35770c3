- number: 71
  text: Du willst abschätzen, ob Wind und Regen aufkommen. Welche drei Größen bestimmen das Wetter vor allem?
  correct: Temperatur, Luftfeuchte und Änderung des Luftdrucks.
  distractors:
    - Tageszeit, Temperatur und Änderung des Luftdrucks.
    - Jahreszeit, Luftfeuchte und Änderung des Luftdrucks.
    - Höhenlage, Sonnenstand und Änderung des Luftdrucks.
  explanation: Luftdruckänderungen bringen die Luft in Bewegung. Temperatur und Luftfeuchtigkeit entscheiden, ob sich dabei Wolken und Niederschlag bilden.

- number: 262
  text: Eine Linie der Wetterkarte verbindet alle Orte mit dem Luftdruck 1015. Wie heißt sie, und welche Einheit gilt?
  correct: Isobare, in Hektopascal.
  distractors:
    - Isobare, in Millipascal.
    - Isotherme, in Hektopascal.
    - Isokline, in Kilopascal.
  explanation: Linien gleichen Luftdrucks heißen Isobaren. Ihre Zahlen nennen den Druck in Hektopascal (hPa); der mittlere Wert auf Meereshöhe liegt bei 1013 hPa.

- number: 263
  text: Dein Barometer ist in drei Stunden um 7 hPa gefallen. Worauf stellst du dich ein?
  correct: Auf Starkwind oder sogar Sturm.
  distractors:
    - Auf Flaute oder leichten Wind.
    - Auf Aufklaren und Sonne.
    - Auf Nebel bei ruhiger See.
  explanation: 'Fällt der Luftdruck schnell, naht ein Tief mit großen Druckunterschieden auf engem Raum. Das bedeutet viel Wind: Starkwind oder Sturm.'

- number: 264
  text: Helgoland und Kiel liegen in der Wetterkarte auf derselben Isobare. Was ist an beiden Orten gleich?
  correct: Der Luftdruck.
  distractors:
    - Die Windstärke.
    - Die Luftfeuchte.
    - Die Bewölkung.
  explanation: 'Isobaren verbinden Orte, an denen derselbe Luftdruck herrscht: „iso“ heißt gleich, und „bar“ kennst du vom Barometer.'
