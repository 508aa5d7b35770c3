- number: 82
  text: Welches dieser Schiffe gilt als manövrierunfähig?
  correct: Ein Frachter, der wegen eines Ruderschadens nicht ausweichen kann.
  distractors:
    - Ein Kabelleger, der wegen seiner Arbeit nicht ausweichen kann.
    - Ein Tanker, der wegen seines Tiefgangs die Rinne nicht verlassen kann.
    - Ein Kutter, der wegen seiner Netze nur schwer manövrieren kann.
  explanation: Manövrierunfähig ist, wer durch außergewöhnliche Umstände nicht ausweichen kann, etwa nach Ruder- oder Maschinenausfall. Liegt es an der Arbeit, heißt das manövrierbehindert.

- number: 97
  text: Mehr als diese Lichter zeigt das Schiff nicht. In welcher Lage ist es?
  correct: Es ist in Fahrt und manövrierunfähig.
  distractors:
    - Es ist in Fahrt und manövrierbehindert.
    - Es ist in Fahrt und tiefgangbehindert.
    - Es sitzt auf Grund fest.
  explanation: Zwei rote Rundumlichter bedeuten manövrierunfähig. Ohne Ankerlicht ist das Fahrzeug in Fahrt, denn so heißt auch ein treibendes Schiff.

- number: 98
  text: Was schließt du aus diesen Lichtern?
  correct: Das Schiff ist manövrierunfähig und macht Fahrt durchs Wasser.
  distractors:
    - Das Schiff ist manövrierunfähig und macht keine Fahrt durchs Wasser.
    - Das Schiff ist manövrierbehindert und macht Fahrt durchs Wasser.
    - Das Schiff ist tiefgangbehindert und macht Fahrt durchs Wasser.
  explanation: Rot über Rot steht für manövrierunfähig. Seitenlichter und Hecklicht kommen nur dazu, solange sich das Fahrzeug durchs Wasser bewegt.

- number: 99
  text: Was teilt dir ein Schiff mit diesen Signalkörpern mit?
  correct: Es ist manövrierunfähig.
  distractors:
    - Es ist manövrierbehindert.
    - Es sitzt auf Grund.
    - Es liegt vor Anker.
  explanation: Zwei schwarze Bälle ersetzen am Tag die zwei roten Rundumlichter des Manövrierunfähigen. Ein Ball hieße vor Anker, drei hießen auf Grund.

- number: 100
  text: Eine 15-m-Motoryacht treibt nachts mit Maschinenschaden und macht keine Fahrt durchs Wasser. Was muss sie zeigen?
  correct: Nur zwei rote Rundumlichter übereinander.
  distractors:
    - Nur drei rote Rundumlichter übereinander.
    - Zwei rote Rundumlichter, Seitenlichter und Hecklicht.
    - Zwei rote Rundumlichter und ein Ankerlicht.
  explanation: Ab 12 m Länge zeigt ein manövrierunfähiges Fahrzeug Rot über Rot. Ohne Fahrt durchs Wasser bleiben Seitenlichter und Hecklicht aus.

- number: 101
  text: Bei einem Frachter fällt nachts das Ruder aus, er läuft aber noch durchs Wasser. Welche Lichter führt er?
  correct: Rot über Rot, dazu Seitenlichter und Hecklicht.
  distractors:
    - Rot über Rot, dazu Topplichter, Seitenlichter und Hecklicht.
    - Dreimal Rot, dazu Seitenlichter und Hecklicht.
    - Rot über Rot und sonst keine Lichter.
  explanation: Zwei rote Rundumlichter melden die Manövrierunfähigkeit. Bei Fahrt durchs Wasser zeigen Seitenlichter und Hecklicht zusätzlich die Richtung; Topplichter bleiben aus.
