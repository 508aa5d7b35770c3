- number: 108
  text: Im Fahrwasser kommt ein Schiff mit diesen Lichtern auf. Was weißt du darüber?
  correct: Es ist tiefgangbehindert, in Fahrt und mindestens 50 m lang.
  distractors:
    - Es ist manövrierbehindert, in Fahrt und mindestens 50 m lang.
    - Es ist manövrierunfähig, in Fahrt und mindestens 50 m lang.
    - Es sitzt auf Grund und ist mindestens 50 m lang.
  explanation: Drei rote Rundumlichter übereinander bedeuten tiefgangbehindert. Dazu brennen die Lichter eines Maschinenfahrzeugs in Fahrt, ab 50 m mit zwei Topplichtern.

- number: 109
  text: Warum führt dieses Schiff den abgebildeten Signalkörper?
  correct: Es ist durch seinen Tiefgang behindert.
  distractors:
    - Es ist durch seinen Einsatz behindert.
    - Es ist durch einen Defekt manövrierunfähig.
    - Es ist auf Grund gelaufen.
  explanation: Der schwarze Zylinder ist das Tagsignal eines tiefgangbehinderten Fahrzeugs in Fahrt. Es braucht die tiefe Rinne und kann kaum von seinem Kurs abweichen.
