- number: 197
  text: Neben einer Tonne steht in der Karte „Oc(2) R Whis“. Was siehst und hörst du dort?
  correct: Rotes Licht, je zweimal unterbrochen, und einen Heulton.
  distractors:
    - Rotes Licht, je zweimal unterbrochen, und eine Glocke.
    - Rote Blitze in Zweiergruppen und einen Heulton.
    - Rote Blinke in Zweiergruppen und eine Glocke.
  explanation: Oc steht für unterbrochenes Feuer, (2) für Zweiergruppen und R für Rot. Whis kommt von whistle und bezeichnet eine Heultonne.

- number: 215
  text: Woran erkennst du ein unterbrochenes Feuer?
  correct: Es ist länger hell als dunkel.
  distractors:
    - Es ist länger dunkel als hell.
    - Es ist gleich lang hell und dunkel.
    - Es ist nie länger als 2 Sekunden hell.
  explanation: Ein unterbrochenes Feuer (Oc) leuchtet die meiste Zeit und geht nur kurz aus. Die Lichterscheinung ist also länger als die Verdunkelung.

- number: 220
  text: Welches dieser Feuer ist ein Blinkfeuer?
  correct: 3 Sekunden hell, 7 Sekunden dunkel.
  distractors:
    - 1 Sekunde hell, 9 Sekunden dunkel.
    - 7 Sekunden hell, 3 Sekunden dunkel.
    - 5 Sekunden hell, 5 Sekunden dunkel.
  explanation: Beim Blinkfeuer (LFl) ist das Licht kürzer als die Verdunkelung, dauert aber mindestens 2 Sekunden. Ein kürzeres Aufleuchten wäre ein Blitz.

- number: 221
  text: Du stoppst die Zeiten eines Feuers. Bei welchem Ergebnis ist es ein Blitzfeuer?
  correct: Unter 2 Sekunden hell, danach länger dunkel.
  distractors:
    - Über 2 Sekunden hell, danach länger dunkel.
    - Unter 2 Sekunden hell, danach kürzer dunkel.
    - Über 2 Sekunden hell, danach kürzer dunkel.
  explanation: Beim Blitzfeuer (Fl) überwiegt die Verdunkelung, und jeder Blitz dauert weniger als 2 Sekunden. Ab 2 Sekunden spricht man von einem Blink.

- number: 222
  text: Wie oft leuchtet ein gewöhnliches Funkelfeuer in einer Minute auf?
  correct: 50- bis 60-mal.
  distractors:
    - 20- bis 30-mal.
    - 100- bis 120-mal.
    - 160- bis 180-mal.
  explanation: Ein Funkelfeuer (Q) leuchtet etwa im Sekundentakt, also 50- bis 60-mal pro Minute. Doppelt so schnell ist das schnelle Funkelfeuer (VQ).

- number: 223
  text: Ein Gleichtaktfeuer leuchtet jeweils 4 Sekunden. Wie lange ist es dazwischen dunkel?
  correct: 4 Sekunden.
  distractors:
    - 2 Sekunden.
    - 6 Sekunden.
    - 8 Sekunden.
  explanation: Beim Gleichtaktfeuer (Iso) dauern Lichterscheinung und Verdunkelung genau gleich lang.

- number: 224
  text: Du willst die Wiederkehr eines Leuchtfeuers messen. Welche Zeit stoppst du?
  correct: Vom Beginn einer Kennung bis zum Beginn der nächsten.
  distractors:
    - Vom Ende einer Kennung bis zum Beginn der nächsten.
    - Vom Beginn einer Kennung bis zum Ende der nächsten.
    - Vom Beginn einer Kennung bis zu ihrem Ende.
  explanation: Die Wiederkehr ist ein voller Durchlauf samt Dunkelpause. Sie reicht vom Einsetzen der Taktkennung bis zu dem Moment, in dem dieselbe Folge neu beginnt.
