- number: 81
  text: Du kommst einem anderen Boot näher. Aus welcher Richtung giltst du als Überholer?
  correct: Aus dem Sektor seines Hecklichts, mehr als 22,5° achterlicher als querab.
  distractors:
    - Aus dem Sektor seines Topplichts, bis 22,5° achterlicher als querab.
    - Aus dem Sektor eines Seitenlichts, bis 112,5° von recht voraus.
    - Aus jeder Richtung achterlicher als querab, egal welches Licht ich sehe.
  explanation: Überholer ist, wer sich aus dem Sektor des Hecklichts nähert, der 22,5° hinter querab beginnt. Sich nur dort zu befinden genügt nicht, der Abstand muss kleiner werden.

- number: 137
  text: Du holst auf offener See unter Segeln ein langsames Motorboot von achtern ein. Was gilt?
  correct: Ich weiche aus, bis ich klar vorbei bin.
  distractors:
    - Das Motorboot weicht aus, weil ich segle.
    - Ich weiche aus, bis wir auf gleicher Höhe sind.
    - Ich brauche erst seine Zustimmung.
  explanation: Wer überholt, weicht aus, unabhängig von der Antriebsart. Diese Pflicht endet erst, wenn er das andere Fahrzeug klar passiert hat.

- number: 168
  text: Auf einer Seeschifffahrtsstraße darfst du an Engstellen, in unübersichtlichen Kurven und bei Verbotszeichen nicht überholen. Wo außerdem nicht?
  correct: An Schleusen und bei nicht frei fahrenden Fähren in Fahrt.
  distractors:
    - An Schleusen und überall außerhalb des Fahrwassers.
    - In Verkehrstrennungsgebieten und bei allen Fähren.
    - In Nationalparks und in Naturschutzgebieten.
  explanation: 'Verboten ist das Überholen, wo Platz oder Übersicht fehlen: an Engstellen, unübersichtlichen Krümmungen, Schleusen, bei nicht frei fahrenden Fähren in Fahrt und wo Zeichen es untersagen.'
