- number: 41
  text: Dein Propeller ist rechtsdrehend, das Ruder liegt mittschiffs. Was geschieht, wenn du den Rückwärtsgang einlegst?
  correct: Das Heck wandert nach Backbord.
  distractors:
    - Das Heck wandert nach Steuerbord.
    - Der Bug wandert nach Backbord.
    - Das Boot läuft gerade achteraus.
  explanation: Ein rechtsdrehender Propeller läuft im Rückwärtsgang linksherum. Wie ein Rad auf dem Grund zieht er das Heck dann nach links, also nach Backbord.

- number: 44
  text: Dein Charterboot hat einen rechtsdrehenden Propeller. Wie läuft er?
  correct: Voraus im Uhrzeigersinn, von achtern betrachtet.
  distractors:
    - Voraus im Uhrzeigersinn, von vorn betrachtet.
    - Rückwärts im Uhrzeigersinn, von achtern betrachtet.
    - Voraus gegen den Uhrzeigersinn, von achtern betrachtet.
  explanation: Die Drehrichtung gilt immer für den Blick von achtern und für Vorausfahrt. Läuft der Propeller dabei im Uhrzeigersinn, ist er rechtsdrehend.

- number: 45
  text: Laut Handbuch ist dein Propeller linksdrehend. Welche Beschreibung passt dazu?
  correct: Voraus läuft er, von achtern betrachtet, gegen den Uhrzeigersinn.
  distractors:
    - Voraus läuft er, von vorn betrachtet, gegen den Uhrzeigersinn.
    - Rückwärts läuft er, von achtern betrachtet, gegen den Uhrzeigersinn.
    - Voraus läuft er, von achtern betrachtet, im Uhrzeigersinn.
  explanation: Die Drehrichtung gilt immer für den Blick von achtern und für Vorausfahrt. Läuft der Propeller dabei gegen den Uhrzeigersinn, ist er linksdrehend.

- number: 46
  text: Wie macht sich der Radeffekt, die indirekte Ruderwirkung des Propellers, bemerkbar?
  correct: Er schiebt das Heck zur Seite.
  distractors:
    - Er schiebt den Bug zur Seite.
    - Er drückt das Heck nach unten.
    - Er zieht das Boot nach achtern.
  explanation: Der Propeller erzeugt neben dem Schub eine seitliche Kraft, als rollte er wie ein Rad über den Grund. Weil er achtern sitzt, versetzt sie das Heck.

- number: 47
  text: Bei der Übernahme eines Bootes fragst du, wie herum der Propeller dreht. Wofür musst du das vor allem wissen?
  correct: Für Manöver wie Anlegen, Ablegen und Wenden.
  distractors:
    - Für das Kurshalten auf langen Strecken.
    - Für das Überholen im Fahrwasser.
    - Für das Begegnen mit großen Schiffen.
  explanation: Die Drehrichtung bestimmt, zu welcher Seite der Radeffekt das Heck versetzt. Wer sie kennt, nutzt das beim Manövrieren, etwa beim Anlegen oder Wenden.

- number: 48
  text: Es ist windstill, dein Propeller ist rechtsdrehend. Mit welcher Seite legst du am leichtesten an?
  correct: Mit Backbord, denn beim Aufstoppen geht das Heck zur Pier.
  distractors:
    - Mit Steuerbord, denn beim Aufstoppen geht das Heck zur Pier.
    - Mit Backbord, denn beim Aufstoppen geht der Bug zur Pier.
    - Mit Steuerbord, denn beim Aufstoppen bleibt das Boot gerade.
  explanation: Beim Aufstoppen im Rückwärtsgang versetzt ein rechtsdrehender Propeller das Heck nach Backbord. Liegt dort die Pier, zieht der Radeffekt das Boot heran.
