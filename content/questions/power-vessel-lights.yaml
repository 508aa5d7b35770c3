- number: 91
  text: Ein Fahrzeug zeigt nachts diese Lichter. Was hast du vor dir?
  correct: Ein Maschinenfahrzeug in Fahrt, kürzer als 50 m.
  distractors:
    - Ein Maschinenfahrzeug in Fahrt, mindestens 50 m lang.
    - Ein Segelfahrzeug in Fahrt, mindestens 20 m lang.
    - Ein geschlepptes Fahrzeug, kürzer als 50 m.
  explanation: Ein Topplicht zusätzlich zu Seitenlichtern und Hecklicht steht für Maschinenantrieb. Ein einziges Topplicht genügt nur unter 50 m Länge.

- number: 92
  text: Für wen sind genau diese Lichter vorgeschrieben?
  correct: Für Maschinenfahrzeuge in Fahrt ab 50 m Länge.
  distractors:
    - Für Maschinenfahrzeuge in Fahrt unter 50 m Länge.
    - Für Schlepper mit einem Anhang bis 200 m Länge.
    - Für Ankerlieger ab 50 m Länge.
  explanation: 'Ab 50 m Länge braucht ein Maschinenfahrzeug in Fahrt zwei Topplichter: eines vorn und ein höheres weiter achtern. Dazu kommen Seitenlichter und Hecklicht.'

- number: 160
  text: Dein 5 m langes Motorboot kann die Lichter nach den KVR nicht führen. Was gilt für dich auf Seeschifffahrtsstraßen?
  correct: Nachts und bei verminderter Sicht darfst du nur im Notstand fahren.
  distractors:
    - Nachts darfst du nicht fahren, tagsüber dagegen bei jeder Sicht.
    - Nachts und bei verminderter Sicht darfst du mit einem Signalhorn fahren.
    - Nachts darfst du fahren, solange du eine Taschenlampe bereithältst.
  explanation: Ohne Lichter wird ein kleines Boot übersehen. Außer im Notstand gilt das Fahrverbot daher immer, wenn Lichter Pflicht sind, also auch tagsüber bei verminderter Sicht.
