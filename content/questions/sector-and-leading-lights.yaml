- number: 210
  text: In der Seekarte ist ein Leitfeuer eingetragen. Was erwartet dich?
  correct: Ein Feuer, dessen Sektoren das Fahrwasser bezeichnen.
  distractors:
    - Ein Feuer, dessen Sektoren eine Kursänderung ankündigen.
    - Zwei Feuer, die du übereinander halten musst.
    - Zwei Feuer, die links und rechts der Einfahrt stehen.
  explanation: Ein Leitfeuer ist ein einzelnes Sektorenfeuer. Sein weißer Leitsektor liegt über dem Fahrwasser, farbige Warnsektoren schließen seitlich an.

- number: 211
  text: Du läufst nachts auf ein Leitfeuer zu. Wo hältst du dein Boot?
  correct: Im weißen Sektor, an dessen rechter Seite.
  distractors:
    - Im weißen Sektor, genau in dessen Mitte.
    - Im weißen Sektor, an dessen linker Seite.
    - Im grünen Sektor, dicht neben dem weißen.
  explanation: Der weiße Leitsektor bezeichnet das Fahrwasser, und dort gilt das Rechtsfahrgebot. Halte dich also in Fahrtrichtung an seiner rechten Seite.

- number: 212
  text: Wie zeigt dir ein Richtfeuer den Weg?
  correct: Ich bringe sein Oberfeuer mit dem Unterfeuer in Deckung.
  distractors:
    - Ich bleibe im weißen Sektor zwischen zwei farbigen Sektoren.
    - Ich ändere den Kurs, sobald seine Farbe wechselt.
    - Ich steuere mittig zwischen Ober- und Unterfeuer hindurch.
  explanation: Ein Richtfeuer besteht aus einem niedrigen Unterfeuer und einem höheren Oberfeuer dahinter. Stehen beide senkrecht übereinander, bist du auf der Richtlinie.

- number: 213
  text: Wozu dient ein Quermarkenfeuer?
  correct: Seine Sektoren zeigen, wo im Fahrwasser der Kurs zu ändern ist.
  distractors:
    - Seine Sektoren zeigen, wie breit das Fahrwasser ist.
    - Ober- und Unterfeuer zeigen die Mitte des Fahrwassers.
    - Seine Sektoren zeigen, wo du das Fahrwasser queren darfst.
  explanation: Ein Quermarkenfeuer ist ein Sektorenfeuer, das von der Seite über das Fahrwasser scheint. Sein Farbwechsel markiert die Stelle einer Kursänderung.

- number: 214
  text: Querab siehst du ein Quermarkenfeuer. Wann gehst du auf den neuen Kurs?
  correct: Wenn der Ankündigungssektor in den Kursänderungssektor übergeht.
  distractors:
    - Wenn ich den Ankündigungssektor gerade erreicht habe.
    - Wenn ich den Kursänderungssektor vollständig durchfahren habe.
    - Wenn sein Oberfeuer genau über dem Unterfeuer steht.
  explanation: Der Ankündigungssektor bereitet dich nur vor. Erst der Farbwechsel zum Kursänderungssektor zeigt, dass du die Biegung erreicht hast.
