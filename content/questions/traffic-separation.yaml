- number: 87
  text: Dein Kurs führt an einem Verkehrstrennungsgebiet vorbei. Worum handelt es sich dabei?
  correct: Um einen Schifffahrtsweg aus Einbahnwegen mit Trennlinie oder Trennzone.
  distractors:
    - Um ein betonntes Fahrwasser, in dem die Vorfahrt der SeeSchStrO gilt.
    - Um eine Seeschifffahrtsstraße mit eigenen Spuren für Sport- und Berufsschiffe.
    - Um eine Bundeswasserstraße, deren Fahrtrichtung mit der Tide wechselt.
  explanation: Verkehrstrennungsgebiete sind bekannt gemachte Schifffahrtswege mit je einem Einbahnweg pro Richtung. Es gibt sie weltweit; Fahrwasser im Sinne der SeeSchStrO sind sie nicht.

- number: 88
  text: Du willst einem Verkehrstrennungsgebiet folgen. Wo fährst du?
  correct: Rechts der Trennzone, in der allgemeinen Verkehrsrichtung.
  distractors:
    - Links der Trennzone, in der allgemeinen Verkehrsrichtung.
    - In der Trennzone, um der Großschifffahrt Platz zu lassen.
    - Am Außenrand eines Einbahnwegs, in beliebiger Richtung.
  explanation: 'Es herrscht Rechtsverkehr: Du nutzt den Einbahnweg rechts der Trennlinie oder Trennzone und folgst seiner allgemeinen Verkehrsrichtung.'

- number: 142
  text: Du kannst nicht am Ende eines Einbahnwegs einlaufen und musst von der Seite hinein. Wie machst du das?
  correct: In spitzem Winkel, danach mit viel Abstand zur Trennzone.
  distractors:
    - In spitzem Winkel, danach dicht an der Trennzone entlang.
    - Im rechten Winkel, danach mit viel Abstand zur Trennzone.
    - Im rechten Winkel, danach dicht an der Trennzone entlang.
  explanation: Um dich in die Verkehrsrichtung einzufügen, läufst du normalerweise an den Enden ein und aus, seitlich nur in kleinem Winkel. Abstand zur Trennzone hält dich vom Gegenverkehr fern.

- number: 143
  text: Du kannst das Queren eines Verkehrstrennungsgebiets nicht vermeiden. Der Strom versetzt dich seitlich. Was soll im rechten Winkel zur Verkehrsrichtung liegen?
  correct: Die Kielrichtung meines Bootes.
  distractors:
    - Mein Kurs über Grund.
    - Die Peilung zum nächsten Schiff.
    - Mein Weg durchs Wasser samt Abdrift.
  explanation: 'Queren solltest du nur, wenn es sein muss. Dann steht der Kiel rechtwinklig zur Verkehrsrichtung, auch bei Wind und Strom: So bist du am schnellsten hindurch, und jeder erkennt deine Absicht.'

- number: 144
  text: Welches Regelwerk legt fest, wie du dich in einem Verkehrstrennungsgebiet verhältst?
  correct: Die Kollisionsverhütungsregeln.
  distractors:
    - Die Seeschifffahrtsstraßen-Ordnung.
    - Die Bekanntmachungen der GDWS.
    - Die Schifffahrtsordnung Emsmündung.
  explanation: Verkehrstrennungsgebiete gibt es weltweit. Ihre Regeln stehen deshalb im internationalen Recht, in Regel 10 der KVR.

- number: 145
  text: Ein Frachter folgt dem Einbahnweg eines Verkehrstrennungsgebiets. Von Steuerbord quert eine große Fähre, es besteht Kollisionsgefahr. Was muss der Frachter tun?
  correct: Der Fähre ausweichen.
  distractors:
    - Kurs halten, denn er hat Vorfahrt.
    - Die Fähre zum Warten auffordern.
    - Erst im letzten Augenblick handeln.
  explanation: 'Ein Einbahnweg verleiht keine Vorfahrt. Bei Kollisionsgefahr gelten die normalen Ausweichregeln: Das Maschinenfahrzeug, das das andere an Steuerbord hat, weicht aus.'

- number: 146
  text: Du querst unter Segeln ein Verkehrstrennungsgebiet. Auf dem Einbahnweg nähert sich ein Containerschiff in Verkehrsrichtung. Was gilt für dich?
  correct: Ich darf seine sichere Durchfahrt nicht behindern.
  distractors:
    - Ich halte Kurs, denn Maschine weicht dem Segler aus.
    - Ich habe Vorfahrt, solange ich rechtwinklig quere.
    - Ich habe Vorfahrt, wenn ich von Steuerbord komme.
  explanation: 'Für Segler gilt hier ein Behinderungsverbot: Sie lassen Maschinenfahrzeugen auf dem Einbahnweg so früh Raum, dass keine Kollisionsgefahr entsteht. Vorfahrt kennen die KVR nicht.'

- number: 147
  text: Was gilt in einem Verkehrstrennungsgebiet für dein 12 m langes Motorboot?
  correct: Es darf Maschinenfahrzeuge, die dem Einbahnweg folgen, nicht behindern.
  distractors:
    - Es darf das Gebiet weder befahren noch queren, weil es zu klein ist.
    - Es darf das Gebiet nur bei Tageslicht und guter Sicht benutzen.
    - Es soll in der Trennzone fahren, damit die Einbahnwege frei bleiben.
  explanation: Segler und Fahrzeuge unter 20 m dürfen das Gebiet benutzen. Sie müssen aber Maschinenfahrzeugen, die dem Einbahnweg folgen, die sichere Durchfahrt lassen.
