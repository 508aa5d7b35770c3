- number: 233
  text: Im Seegat zwischen zwei Inseln läuft der Ebbstrom gegen kräftigen Wind. Womit rechnest du?
  correct: Mit steilen Wellen und Brechern.
  distractors:
    - Mit einer geglätteten See.
    - Mit langer, flacher Dünung.
    - Mit einem verstärkten Ebbstrom.
  explanation: Läuft der Tidenstrom gegen den Wind, werden die Wellen kürzer und höher. Im flachen Seegat bäumen sie sich steil auf und brechen.

- number: 249
  text: Im Alltag heißt vieles „Ebbe“. Was meint der Begriff in der Gezeitenkunde genau?
  correct: Das Fallen bis zum Niedrigwasser.
  distractors:
    - Die Zeitspanne bis zum Niedrigwasser.
    - Den tiefsten Stand des Wassers.
    - Die Höhe, um die das Wasser fällt.
  explanation: 'Ebbe ist ein Vorgang: das Fallen des Wassers zwischen Hochwasser und dem nächsten Niedrigwasser. Die Zeitspanne dafür heißt Falldauer, der tiefste Stand Niedrigwasser.'

- number: 250
  text: Du willst mit der Flut einlaufen. Was genau bezeichnet das Wort „Flut“?
  correct: Das Steigen bis zum Hochwasser.
  distractors:
    - Die Zeitspanne bis zum Hochwasser.
    - Den höchsten Stand des Wassers.
    - Die Höhe, um die das Wasser ansteigt.
  explanation: 'Flut ist ein Vorgang: das Steigen des Wassers zwischen Niedrigwasser und dem nächsten Hochwasser. Die Zeitspanne dafür heißt Steigdauer, der höchste Stand Hochwasser.'

- number: 251
  text: Niedrigwasser ist um 03:00 und 15:25 Uhr, Hochwasser um 09:10 und 21:35 Uhr. Welcher Zeitraum ist eine Tide?
  correct: Von 03:00 bis 15:25 Uhr.
  distractors:
    - Von 03:00 bis 09:10 Uhr.
    - Von 09:10 bis 15:25 Uhr.
    - Von 09:10 bis 21:35 Uhr.
  explanation: Eine Tide reicht von einem Niedrigwasser bis zum nächsten. Sie umfasst eine Flut und die folgende Ebbe und dauert etwa 12 Stunden und 25 Minuten.

- number: 252
  text: Der Gezeitenkalender nennt für 14:20 Uhr Niedrigwasser. Was passiert zu dieser Zeit?
  correct: Das Wasser hört auf zu fallen und beginnt zu steigen.
  distractors:
    - Das Wasser hört auf zu steigen und beginnt zu fallen.
    - Das Wasser sinkt unter seinen mittleren Stand.
    - Das Wasser fällt so schnell wie sonst nie in der Tide.
  explanation: 'Niedrigwasser ist der untere Wendepunkt der Tide: Der tiefste Wasserstand ist erreicht, das Fallen geht ins Steigen über.'

- number: 253
  text: Du beobachtest den Pegel im Tidehafen. Wann ist Hochwasser?
  correct: Wenn er am höchsten steht und das Steigen ins Fallen übergeht.
  distractors:
    - Wenn er am tiefsten steht und das Fallen ins Steigen übergeht.
    - Solange er nach dem tiefsten Stand ununterbrochen steigt.
    - Solange er über dem mittleren Wasserstand des Hafens steht.
  explanation: 'Hochwasser ist der obere Wendepunkt der Tide: Der höchste Wasserstand ist erreicht, das Steigen geht ins Fallen über.'

- number: 254
  text: Das Hochwasser erreicht 3,5 m, die Niedrigwasser davor und danach je 0,5 m. Wie groß ist der Tidenhub?
  correct: 3,0 m.
  distractors:
    - 3,5 m.
    - 4,0 m.
    - 2,0 m.
  explanation: Der Tidenhub ist der Höhenunterschied zwischen Hoch- und Niedrigwasser. Du ziehst also die Höhe des Niedrigwassers von der des Hochwassers ab.

- number: 255
  text: Du brauchst für Cuxhaven die Zeiten von Hoch- und Niedrigwasser und den Tidenhub. Wo siehst du nach?
  correct: In den Gezeitentafeln oder im Gezeitenkalender des BSH.
  distractors:
    - Im Atlas der Gezeitenströme oder in der Karte 1 des BSH.
    - In den wöchentlichen Nachrichten für Seefahrer des BSH.
    - Im Seewetterbericht des Deutschen Wetterdienstes.
  explanation: Das Bundesamt für Seeschifffahrt und Hydrographie (BSH) berechnet die Gezeiten für einzelne Orte voraus und veröffentlicht sie in den Gezeitentafeln und im Gezeitenkalender.
