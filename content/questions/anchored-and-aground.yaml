- number: 105
  text: Was ist mit dem Schiff los, das diese Lichter zeigt?
  correct: Es sitzt auf Grund und ist kürzer als 50 m.
  distractors:
    - Es sitzt auf Grund und ist mindestens 50 m lang.
    - Es ankert und ist kürzer als 50 m.
    - Es treibt manövrierunfähig im Wasser.
  explanation: Ein Grundsitzer zeigt Rot über Rot zusammen mit seinen Ankerlichtern. Ein einzelnes weißes Ankerlicht reicht nur unter 50 m Länge.

- number: 106
  text: Wen erkennst du tagsüber an diesen Signalkörpern?
  correct: Ein Fahrzeug, das auf Grund sitzt.
  distractors:
    - Ein Fahrzeug, das vor Anker liegt.
    - Ein Fahrzeug, das manövrierunfähig treibt.
    - Ein Fahrzeug, das Tonnen auslegt.
  explanation: 'Drei schwarze Bälle übereinander kennzeichnen den Grundsitzer. Merke sie dir als Summe: ein Ankerball plus die zwei Bälle für manövrierunfähig.'

- number: 107
  text: Voraus tauchen diese Lichter auf. Wer ist verpflichtet, sie alle zu führen?
  correct: Ein Grundsitzer ab 50 m Länge.
  distractors:
    - Ein Grundsitzer unter 50 m Länge.
    - Ein Ankerlieger ab 50 m Länge.
    - Ein manövrierunfähiges Schiff in Fahrt.
  explanation: 'Rot über Rot plus Ankerlichter bedeutet: auf Grund. Zwei weiße Ankerlichter, vorn hoch und achtern tiefer, sind ab 50 m Länge vorgeschrieben.'

- number: 114
  text: Du ankerst über Nacht mit deinem 10-m-Boot in einer Bucht. Welches Licht setzt du?
  correct: Ein gut sichtbares weißes Rundumlicht.
  distractors:
    - Ein gut sichtbares rotes Rundumlicht.
    - Das weiße Topplicht und die Seitenlichter.
    - Zwei weiße Rundumlichter übereinander.
  explanation: Unter 50 m Länge genügt als Ankerlicht ein weißes Rundumlicht. Es gehört dorthin, wo es von allen Seiten am besten zu sehen ist.

- number: 115
  text: Für welches Schiff ist diese gesamte Beleuchtung Pflicht?
  correct: Für einen Ankerlieger ab 100 m Länge.
  distractors:
    - Für einen Ankerlieger unter 50 m Länge.
    - Für einen Grundsitzer ab 100 m Länge.
    - Für einen Trawler ab 50 m Länge.
  explanation: Zwei weiße Rundumlichter zeigen einen großen Ankerlieger, der ab 100 m Länge zusätzlich sein Deck beleuchten muss. Ein Grundsitzer hätte außerdem zwei rote Lichter.
