- number: 34
  text: Deine Crew möchte einen fahrenden Frachter aus nächster Nähe sehen. Welche Gefahr spricht dagegen?
  correct: Sein Sog zieht dich an die Bordwand, in seinen Wellen kannst du kentern.
  distractors:
    - Sein Sog drückt dich von der Bordwand weg, in seinen Wellen verlierst du Fahrt.
    - Sein Stau bremst dich ab, seine Wellen schieben dich vor seinen Bug.
    - Sein Sog bringt ihn selbst vom Kurs ab, dein Boot bleibt dabei stabil.
  explanation: Ein großes Schiff verdrängt viel Wasser. Bug- und Heckwelle können ein kleines Boot zum Kentern bringen, und der Sog an der Bordwand kann es bis zur Kollision heranziehen.

- number: 36
  text: In einer schmalen Fahrrinne kommt dir eine Motoryacht entgegen. Wie passierst du sie?
  correct: Mit weniger Fahrt und ausreichendem seitlichem Abstand.
  distractors:
    - Mit mehr Fahrt, damit die Begegnung kurz bleibt.
    - Mit gleicher Fahrt, solange du mit dem Strom läufst.
    - Mit weniger Fahrt und dicht an ihrer Bordwand.
  explanation: Im engen Fahrwasser wirken Sog und Wellen beider Fahrzeuge besonders stark aufeinander. Langsame Fahrt und genug Passierabstand halten diese Kräfte klein.

- number: 37
  text: Ein Tanker überholt dein Sportboot in flachem Wasser. Was können Stau, Sog und Schwell anrichten?
  correct: Dein Boot kann ausscheren, kollidieren, querschlagen oder auflaufen.
  distractors:
    - Der Tanker kann ausscheren, kollidieren, querschlagen oder auflaufen.
    - Dein Boot wird abgebremst, bleibt aber kursstabil und steuerbar.
    - Dein Boot wird angehoben und gewinnt Wasser unter dem Kiel.
  explanation: 'Stau, Sog und Schwell treffen vor allem das kleinere Fahrzeug: Es kann vom Kurs abkommen, kollidieren oder querschlagen. Wo es flach ist, droht zudem Grundberührung.'

- number: 61
  text: In einem schmalen Hafenkanal liegen vor dir Boote am Ufer. Wie fährst du an ihnen vorbei?
  correct: Langsamer, damit Sog und Wellen keinen Schaden anrichten.
  distractors:
    - In Gleitfahrt, damit der Rumpf weniger Wasser verdrängt.
    - Unverändert schnell, aber auf der linken Seite des Kanals.
    - Mit einem Stopp neben jedem Boot, um nach Schäden zu sehen.
  explanation: Sog und Wellenschlag zerren an den Leinen festgemachter Fahrzeuge und drücken sie gegen das Ufer. Beides nimmt stark ab, wenn du die Geschwindigkeit verringerst.
