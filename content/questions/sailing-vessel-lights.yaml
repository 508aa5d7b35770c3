- number: 6
  text: Deine Yacht hat die Segel gesetzt. Wodurch wird sie rechtlich zum Maschinenfahrzeug?
  correct: Du lässt zusätzlich den Motor mitschieben.
  distractors:
    - Du hast einen betriebsbereiten Motor an Bord.
    - Du machst unter Segeln keine Fahrt mehr durchs Wasser.
    - Du lädst mit ausgekuppeltem Motor die Batterie.
  explanation: Es zählt, was das Boot gerade antreibt. Sobald Maschinenkraft mithilft, ist es ein Maschinenfahrzeug, auch wenn alle Segel stehen.

- number: 7
  text: Du fährst tagsüber unter Segel und Motor zugleich. Welchen schwarzen Signalkörper setzt du?
  correct: Einen Kegel, dessen Spitze nach unten zeigt.
  distractors:
    - Einen Kegel, dessen Spitze nach oben zeigt.
    - Zwei Kegel, deren Spitzen sich berühren.
    - Zwei Bälle, die übereinander hängen.
  explanation: Von Weitem sieht niemand, dass der Motor mitschiebt. Der schwarze Kegel mit der Spitze nach unten zeigt, dass hier die Regeln für Maschinenfahrzeuge gelten.

- number: 12
  text: Deine Segelyacht ist 11 m lang. Wodurch darfst du beim Segeln Seitenlichter und Hecklicht ersetzen?
  correct: Durch eine Dreifarbenlaterne oben an der Mastspitze.
  distractors:
    - Durch eine Zweifarbenlaterne oben an der Mastspitze.
    - Durch eine Dreifarbenlaterne vorn am Bugkorb.
    - Durch eine Zweifarbenlaterne vorn am Bugkorb.
  explanation: Die Dreifarbenlaterne vereint Rot, Grün und Weiß. Sie ist Segelfahrzeugen unter 20 m erlaubt und gehört an oder nahe an die Mastspitze, wo kein Segel sie verdeckt.

- number: 13
  text: Nachts flaut der Wind ab. Du lässt die Segel stehen und fährst mit Motor weiter. Welche Lichter zeigst du jetzt?
  correct: Topplicht, Seitenlichter und Hecklicht wie ein Maschinenfahrzeug.
  distractors:
    - Nur Seitenlichter und Hecklicht wie ein Segelfahrzeug.
    - Die Dreifarbenlaterne und darunter das weiße Topplicht.
    - Seitenlichter, Hecklicht und zusätzlich ein rotes Rundumlicht.
  explanation: Wer mit Maschinenkraft fährt, ist ein Maschinenfahrzeug und führt dessen Lichter. Gesetzte Segel ändern daran nichts.

- number: 113
  text: 'Seitenlichter und Hecklicht, sonst nichts: In welcher Gruppe passt das zu allen drei Fahrzeugen?'
  correct: Geschlepptes Fahrzeug, Ruderboot, Segelfahrzeug.
  distractors:
    - Kleines Maschinenfahrzeug, Ruderboot, Segelfahrzeug.
    - Geschlepptes Fahrzeug, Trawler, Segelfahrzeug.
    - Geschlepptes Fahrzeug, Grundsitzer, Ruderboot.
  explanation: Wer segelt, rudert oder geschleppt wird, fährt ohne eigene Maschinenkraft. Deshalb fehlt das Topplicht, und es bleiben Seitenlichter und Hecklicht.

- number: 159
  text: Deine Segeljolle kann die Lichter nach den KVR nicht führen. Was brauchst du nachts auf einer Seeschifffahrtsstraße mindestens?
  correct: Ein weißes Rundumlicht.
  distractors:
    - Ein rotes Rundumlicht.
    - Ein weißes Topplicht.
    - Eine griffbereite Taschenlampe.
  explanation: Segelfahrzeuge unter 12 m und Ruderboote müssen von allen Seiten zu sehen sein. Das leistet ein weißes Rundumlicht; ein Topplicht scheint nicht nach achtern.
