- number: 14
  text: Ein Motorboot hält genau von vorn auf dein Motorboot zu. Wie löst ihr die Lage?
  correct: Wir drehen beide nach Steuerbord.
  distractors:
    - Wir drehen beide nach Backbord.
    - Nur das Boot in Luv dreht ab.
    - Nur das kleinere Boot dreht zur Seite.
  explanation: Auf Gegenkurs drehen beide Motorboote nach Steuerbord und passieren einander Backbord an Backbord. Luv und Lee zählen nur unter Seglern.

- number: 15
  text: Du fährst auf freier See unter Motor. Von Steuerbord kreuzt ein anderes Motorboot deinen Kurs, die Peilung steht. Wer weicht aus?
  correct: Ich, weil ich das andere Boot an Steuerbord habe.
  distractors:
    - Das andere Boot, weil es mich an Backbord hat.
    - Wir beide, indem jeder nach Steuerbord dreht.
    - Das Boot, das weiter in Luv fährt als das andere.
  explanation: 'Unter Maschinenfahrzeugen gilt auf kreuzenden Kursen rechts vor links: Wer den anderen an seiner Steuerbordseite hat, weicht aus.'

- number: 127
  text: Nachts kommt dir ein Maschinenfahrzeug fast genau entgegen, es droht ein Zusammenstoß. Auch du fährst unter Motor. Was schreiben die KVR vor?
  correct: Beide ändern den Kurs nach Steuerbord.
  distractors:
    - Beide ändern den Kurs nach Backbord.
    - Das schnellere weicht aus, das andere hält Kurs.
    - Das leewärtige weicht aus, das andere hält Kurs.
  explanation: Auch bei nur fast entgegengesetzten Kursen gibt es unter Maschinenfahrzeugen keinen Kurshalter. Beide drehen nach Steuerbord, damit sich ihre Manöver nicht aufheben.
