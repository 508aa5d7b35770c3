- number: 4
  text: Du gibst einen kurzen Ton (●). Wie lange drückst du auf das Horn?
  correct: Rund 1 Sekunde.
  distractors:
    - Rund 2 Sekunden.
    - Rund 3 Sekunden.
    - Rund 4 Sekunden.
  explanation: Ein kurzer Ton dauert etwa eine Sekunde. So ist er gut zu hören und klar vom langen Ton mit 4 bis 6 Sekunden zu unterscheiden.

- number: 5
  text: Wie lange muss dein Horn für einen langen Ton (▬) klingen?
  correct: 4 bis 6 Sekunden.
  distractors:
    - 1 bis 2 Sekunden.
    - 2 bis 3 Sekunden.
    - 7 bis 9 Sekunden.
  explanation: Ein langer Ton dauert etwa 4 bis 6 Sekunden, also rund fünfmal so lang wie ein kurzer. Dadurch sind beide nicht zu verwechseln.

- number: 140
  text: Ein Frachter auf Kollisionskurs gibt mindestens fünf kurze Töne (●●●●●). Was will er dir sagen?
  correct: Komm deiner Ausweichpflicht nach.
  distractors:
    - Bleib weg, es droht eine Explosion.
    - Halte an, die Wasserstraße ist gesperrt.
    - Meine Maschine läuft rückwärts.
  explanation: Mindestens fünf kurze Töne gibt, wer zweifelt, dass der andere ausweicht. Sie erinnern den Ausweichpflichtigen an seine Pflicht.

- number: 161
  text: Du läufst in einen unübersichtlichen Hafen mit viel Verkehr ein. Womit machst du auf dich aufmerksam?
  correct: Mit einem langen Ton (▬).
  distractors:
    - Mit einem kurzen Ton (●).
    - Mit kurz, lang (●▬).
    - Mit lang, kurz (▬●).
  explanation: Ein langer Ton bedeutet „Achtung“. Du gibst ihn beim Einlaufen in Häfen und Fahrwasser, wenn der Verkehr es nötig macht.

- number: 186
  text: Du hörst dieses Schallsignal. Wer gibt es, und was bedeutet es?
  correct: 'Die Polizei: Du sollst anhalten.'
  distractors:
    - 'Ein Ankerlieger: Du kommst zu nah.'
    - 'Ein Überholer: Du sollst Platz machen.'
    - 'Ein Schlepper: Du sollst warten.'
  explanation: 'Kurz, lang, kurz, kurz ist der Morsebuchstabe L. Wie die Flagge L bedeutet er: Ein Polizei- oder anderes Behördenfahrzeug fordert zum Anhalten auf.'
  soundSignal: [short, long, short, short]
