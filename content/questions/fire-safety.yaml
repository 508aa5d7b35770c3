- number: 68
  text: Du rüstest dein Sportboot mit Feuerlöschern aus. Welche eignen sich, und wann müssen sie spätestens zur Prüfung?
  correct: ABC-Pulver und Schaum, nach 2 Jahren.
  distractors:
    - ABC-Pulver und Schaum, nach 4 Jahren.
    - Kohlendioxid und Wasser, nach 2 Jahren.
    - Kohlendioxid und Schaum, nach 1 Jahr.
  explanation: ABC-Pulver- und Schaumlöscher decken die typischen Brände an Bord ab. Damit sie im Ernstfall funktionieren, lässt du sie spätestens alle zwei Jahre prüfen.

- number: 69
  text: In der Pantry brennt es. Wie setzt du den Feuerlöscher wirksam ein?
  correct: Luftzufuhr stoppen, erst am Brandherd auslösen, von unten löschen.
  distractors:
    - Luftzufuhr stoppen, erst am Brandherd auslösen, von oben löschen.
    - Luken weit öffnen, erst am Brandherd auslösen, in die Flammen zielen.
    - Luftzufuhr stoppen, schon auf dem Weg auslösen, von unten löschen.
  explanation: Ohne Luft erstickt das Feuer. Ein Löscher ist nach Sekunden leer, also löst du ihn erst am Brandherd aus und zielst nach unten, wo der Brennstoff liegt.
