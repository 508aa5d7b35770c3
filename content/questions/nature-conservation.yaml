- number: 31
  text: Du suchst ein Merkblatt dazu, wie du beim Wassersport Tiere, Pflanzen und Gewässer schonst. Nach welchem Titel fragst du?
  correct: Zehn goldene Regeln.
  distractors:
    - Zwölf goldene Regeln.
    - Zehn Grundregeln.
    - Zwölf Verhaltensregeln.
  explanation: Das Merkblatt ist als die „10 goldenen Regeln“ für Wassersportler bekannt. Es fasst zusammen, wie du Lebensräume schonst und das Wasser sauber hältst.

- number: 32
  text: Womit trägst du unterwegs am meisten dazu bei, Gewässer und Feuchtgebiete als Lebensraum zu erhalten?
  correct: Ich handle umweltbewusst nach den zehn goldenen Regeln.
  distractors:
    - Ich halte mich genau an die Ausweich- und Vorfahrtsregeln.
    - Ich fahre dicht am Ufer, um das offene Wasser zu schonen.
    - Ich ankere in stillen Flachwasserbuchten statt im Hafen.
  explanation: Verkehrsregeln verhindern Unfälle, schützen aber keine Lebensräume. Dafür gibt es die zehn goldenen Regeln, die umweltbewusstes Verhalten in der Natur beschreiben.

- number: 33
  text: Warum verlangt der Naturschutz viel Abstand zu Schilf, Röhricht und dicht bewachsenen Ufern?
  correct: Dort rasten und brüten Vögel, und Fische laichen.
  distractors:
    - Dort wickeln sich Pflanzen leicht um den Propeller.
    - Dort läuft ein Boot besonders schnell auf Grund.
    - Dort sind Schwimmer erst sehr spät zu erkennen.
  explanation: Dichter Uferbewuchs ist Rast-, Brut- und Laichplatz. Schon ein nahes Boot kann schutzwürdige Vögel vom Nest vertreiben, und Wellen schaden dem Laich.

- number: 218
  text: Im Watt möchte deine Crew nah an eine Sandbank mit Seehunden heran. Aus welchem Hauptgrund lehnst du ab?
  correct: Wir würden die Tiere stören oder vertreiben.
  distractors:
    - Wir fänden dort keine Tiefenangaben in der Karte.
    - Wir könnten vor der Bank auf Grund laufen.
    - Wir müssten uns dafür vorher anmelden.
  explanation: Seehunde brauchen die Bänke zum Ruhen und zum Säugen ihrer Jungen. Nähert sich ein Boot, fliehen sie ins Wasser und verlieren diese Zeit.

- number: 219
  text: Voraus liegen Seehunde, daneben rastet ein Vogelschwarm. Welchen Mindestabstand nennen die zehn goldenen Regeln?
  correct: 300 bis 500 m.
  distractors:
    - 50 bis 100 m.
    - 100 bis 200 m.
    - 200 bis 300 m.
  explanation: Seehunde und rastende Vögel fliehen schon auf große Entfernung. Die goldenen Regeln verlangen deshalb mindestens 300 bis 500 m Abstand.
