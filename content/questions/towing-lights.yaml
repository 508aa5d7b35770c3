- number: 93
  text: Was verraten dir diese Lichter über den Schleppverband?
  correct: Er ist manövrierbehindert und höchstens 200 m lang.
  distractors:
    - Er ist manövrierbehindert und länger als 200 m.
    - Er ist manövrierunfähig und höchstens 200 m lang.
    - Er ist frei manövrierfähig und länger als 200 m.
  explanation: 'Zwei Topplichter übereinander und das gelbe Schlepplicht zeigen einen Schleppverband in Fahrt bis 200 m. Rot-Weiß-Rot bedeutet zusätzlich: manövrierbehindert.'

- number: 94
  text: Dieser Schleppverband kreuzt nachts deinen Kurs. Womit musst du rechnen?
  correct: Mit über 200 m Länge; er ist manövrierbehindert.
  distractors:
    - Mit höchstens 200 m Länge; er ist manövrierbehindert.
    - Mit über 200 m Länge; er ist tiefgangbehindert.
    - Mit höchstens 200 m Länge; er ist manövrierunfähig.
  explanation: Das dritte Topplicht in der Senkrechten kommt hinzu, wenn der Schleppverband länger als 200 m ist. Rot-Weiß-Rot kennzeichnet ihn als manövrierbehindert.

- number: 95
  text: Dein Boot wird nachts in den Hafen geschleppt. Welche Lichter schaltest du ein?
  correct: Beide Seitenlichter und das weiße Hecklicht.
  distractors:
    - Beide Seitenlichter und ein weißes Rundumlicht.
    - Beide Seitenlichter und das gelbe Schlepplicht.
    - Topplicht, Seitenlichter und Hecklicht.
  explanation: Der Anhang fährt nicht aus eigener Kraft und zeigt deshalb nur Seitenlichter und Hecklicht. Topplichter und das gelbe Schlepplicht führt der Schlepper.

- number: 96
  text: Ein Schlepper und sein Anhang zeigen am Tag je einen schwarzen Rhombus. Was sagt das über die Länge des Verbands?
  correct: Er misst über 200 m.
  distractors:
    - Er misst höchstens 50 m.
    - Er misst 50 bis 100 m.
    - Er misst 100 bis 200 m.
  explanation: Bei mehr als 200 m ist kaum noch zu erkennen, dass die Fahrzeuge zusammengehören. Der Rhombus auf jedem von ihnen warnt vor der Schleppleine dazwischen.
