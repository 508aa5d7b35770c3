- number: 42
  text: Du stürzt am Steuer, und die Quickstopp-Leine reißt vom Schalter ab. Was passiert?
  correct: Die Zündung oder die Kraftstoffzufuhr wird sofort unterbrochen.
  distractors:
    - Das Getriebe schaltet auf Rückwärtsschub und bremst.
    - Der Motor setzt kurz aus und springt von selbst wieder an.
    - Der Motor läuft ausgekuppelt im Standgas weiter.
  explanation: Der Quickstopp unterbricht die Zündung oder die Kraftstoffzufuhr. Der Motor geht aus und bleibt aus, damit das Boot nicht führerlos weiterfährt.

- number: 56
  text: Im Leerlauf läuft der Motor rund. Sobald du einkuppelst, stirbt er ab. Was vermutest du?
  correct: Eine Leine oder ein Netz blockiert den Propeller.
  distractors:
    - Schmutz verstopft den Ölfilter.
    - Ein Knick sperrt die Kraftstoffleitung.
    - Staub verstopft den Luftfilter.
  explanation: Erst das Einkuppeln verbindet Motor und Propeller. Ist der Propeller blockiert, würgt er den Motor genau in diesem Moment ab.

- number: 57
  text: Zehn Minuten nach dem Ablegen geht dein Außenborder aus, obwohl der Tank voll ist. Wonach schaust du?
  correct: Ob die Tankbelüftung zu oder die Benzinleitung verstopft ist.
  distractors:
    - Ob der Tankdeckel offen oder die Belüftungsschraube lose ist.
    - Ob der Propeller lose auf der Welle sitzt oder beschädigt ist.
    - Ob die Ansaugdüsen für diesen Motor die falsche Größe haben.
  explanation: Ein voller Tank nützt nichts, wenn kein Kraftstoff nachfließt. Bei geschlossener Belüftungsschraube entsteht Unterdruck im Tank; eine verstopfte Leitung wirkt genauso.
