- number: 41
  text: Dein Boot hat einen rechtsdrehenden Propeller. Du gibst bei Ruder mittschiffs rückwärts. Was geschieht?
  correct: Das Heck wandert nach Backbord.
  distractors:
    - Das Heck wandert nach Steuerbord.
    - Der Bug wandert nach Backbord.
    - Das Boot läuft gerade achteraus.
  explanation: Ein rechtsdrehender Propeller läuft im Rückwärtsgang linksherum. Wie ein Rad auf dem Grund zieht er das Heck dann nach links, also nach Backbord.

- number: 44
  text: Du stehst hinter einem aufgebockten Boot. Woran erkennst du einen rechtsdrehenden Propeller?
  correct: Im Vorwärtsgang läuft er im Uhrzeigersinn.
  distractors:
    - Im Rückwärtsgang läuft er im Uhrzeigersinn.
    - Im Vorwärtsgang läuft er gegen den Uhrzeigersinn.
    - In beiden Gängen läuft er im Uhrzeigersinn.
  explanation: Die Drehrichtung gilt immer für den Blick von achtern und für Vorausfahrt. Läuft der Propeller dabei im Uhrzeigersinn, ist er rechtsdrehend.

- number: 45
  text: Laut Handbuch ist dein Propeller linksdrehend. Wie läuft er, wenn du von achtern auf ihn schaust?
  correct: Bei Vorausfahrt gegen den Uhrzeigersinn.
  distractors:
    - Bei Rückwärtsfahrt gegen den Uhrzeigersinn.
    - Bei Vorausfahrt mit dem Uhrzeigersinn.
    - In beiden Gängen gegen den Uhrzeigersinn.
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
