- number: 261
  text: Was kannst du in der Beaufortskala nachschlagen?
  correct: Die Windstärken 0 bis 12 und wie die See dabei aussieht.
  distractors:
    - Die Windstärken 0 bis 12 und welche Küsten überflutet werden.
    - Die Windstärken 1 bis 10 und wie die See dabei aussieht.
    - Die Stromstärken 0 bis 12 und wie hoch die Tide aufläuft.
  explanation: Die Beaufortskala teilt den Wind in die Stärken 0 bis 12 ein und beschreibt zu jeder, wie sie sich auf die See auswirkt. So kannst du den Wind ohne Messgerät schätzen.

- number: 267
  text: Für dein Revier gilt eine Starkwindwarnung. Mit wie viel Wind musst du rechnen?
  correct: Mit 6 bis 7 Bft.
  distractors:
    - Mit 4 bis 5 Bft.
    - Mit 5 bis 6 Bft.
    - Mit 8 bis 9 Bft.
  explanation: Als Starkwind gelten die Stärken 6 (starker Wind) und 7 (steifer Wind). Ab Stärke 8 wird stattdessen vor Sturm gewarnt.

- number: 268
  text: Der Wind soll weiter zunehmen. Ab welcher Stärke gibt der Wetterdienst eine Sturmwarnung heraus?
  correct: Ab 8 Bft.
  distractors:
    - Ab 6 Bft.
    - Ab 7 Bft.
    - Ab 9 Bft.
  explanation: Die Sturmwarnung schließt direkt an die Starkwindwarnung (6 und 7 Bft) an. Sie gilt für Stärke 8 und alles darüber.

- number: 269
  text: Der Seewetterbericht kündigt „frischen Wind“ an. Welche Stärke ist gemeint?
  correct: 5 Bft.
  distractors:
    - 3 Bft.
    - 4 Bft.
    - 6 Bft.
  explanation: „Frisch“ steht für Windstärke 5. Sie liegt zwischen mäßigem Wind (4) und starkem Wind (6) und ist die letzte Stufe unterhalb der Starkwindwarnung.

- number: 270
  text: Ein Bericht meldet erst „schweren Sturm“, dann „orkanartigen Sturm“, zuletzt „Orkan“. Welche Stärken sind das?
  correct: Erst 10, dann 11, zuletzt 12 Bft.
  distractors:
    - Erst 9, dann 10, zuletzt 11 Bft.
    - Erst 8, dann 10, zuletzt 12 Bft.
    - Erst 11, dann 12, zuletzt 13 Bft.
  explanation: Das sind die drei obersten Stufen der Beaufortskala. Sie endet mit dem Orkan bei 12; davor liegen orkanartiger Sturm (11) und schwerer Sturm (10).
