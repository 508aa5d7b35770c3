- number: 79
  text: Zwei Boote sind auf Kollisionskurs. Wer von ihnen fährt notfalls das „Manöver des letzten Augenblicks“?
  correct: Das Boot, das bisher Kurs halten musste.
  distractors:
    - Das Boot, das von Anfang an ausweichen musste.
    - Das Boot, das die Gefahr zuerst bemerkt.
    - Das Boot, das wendiger ist.
  explanation: 'Der Begriff meint das Ausweichen des Kurshalters: Er gibt Kurs und Fahrt auf, um den Zusammenstoß noch abzuwenden. Der Ausweichpflichtige hätte längst handeln müssen.'

- number: 80
  text: Du bist Kurshalter. Ab wann bist du zum „Manöver des letzten Augenblicks“ verpflichtet?
  correct: Sobald der Ausweichpflichtige die Kollision allein nicht mehr abwenden kann.
  distractors:
    - Sobald ich als Kurshalter die Kollision allein nicht mehr abwenden kann.
    - Sobald ich zum ersten Mal feststelle, dass die Peilung zum anderen steht.
    - Sobald der Ausweichpflichtige mich mit einem Schallsignal dazu aufgefordert hat.
  explanation: Reicht ein Manöver des Ausweichpflichtigen allein nicht mehr aus, lässt sich der Zusammenstoß nur noch mit Hilfe des Kurshalters verhindern. Dann muss dieser handeln.

- number: 135
  text: Ein Boot muss dir ausweichen und hat dafür noch reichlich Platz. Was tust du zunächst?
  correct: Ich halte Kurs und Fahrt und beobachte es genau.
  distractors:
    - Ich halte den Kurs, werde aber vorsorglich langsamer.
    - Ich halte die Fahrt und drehe leicht nach Steuerbord.
    - Ich stoppe auf und lasse es vor mir passieren.
  explanation: Der Ausweichpflichtige kann nur planen, wenn der Kurshalter berechenbar bleibt. Der behält deshalb Kurs und Geschwindigkeit bei und achtet besonders darauf, ob der andere reagiert.

- number: 136
  text: Du bist ausweichpflichtig. Wie sieht dein Manöver aus?
  correct: Früh, durchgreifend und für den anderen eindeutig.
  distractors:
    - Früh, aber in vielen kleinen Kursänderungen.
    - Spät, damit der andere nicht verunsichert wird.
    - Knapp, damit ich möglichst nah an meinem Kurs bleibe.
  explanation: Der Kurshalter muss rechtzeitig sehen, dass du ausweichst. Eine frühe, kräftige Änderung erkennt er sofort, kleine Korrekturen dagegen kaum.

- number: 139
  text: Du bist Kurshalter, doch das andere Boot weicht nicht aus. Gleich stoßt ihr zusammen. Was tust du?
  correct: Mindestens fünf kurze Töne geben und so ausweichen, wie es am besten hilft.
  distractors:
    - Mindestens fünf kurze Töne geben und weiter Kurs und Geschwindigkeit halten.
    - Vier kurze Töne geben und die Fahrt bis zur Steuerfähigkeit verringern.
    - Einen langen Ton geben und in jedem Fall hart nach Backbord abdrehen.
  explanation: 'Mindestens fünf kurze Töne erinnern den anderen an seine Pflicht. Weil Abwarten nicht mehr hilft, folgt das Manöver des letzten Augenblicks: Du tust, was die Kollision am ehesten verhindert.'
