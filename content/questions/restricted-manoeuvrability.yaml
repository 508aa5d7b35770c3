- number: 83
  text: Welches Schiff nennen die KVR manövrierbehindert?
  correct: Einen Tonnenleger, den sein Einsatz am Ausweichen hindert.
  distractors:
    - Eine Fähre, die ein Maschinenausfall am Ausweichen hindert.
    - Einen Tanker, den sein Tiefgang am Ausweichen hindert.
    - Einen Trawler, den sein Schleppnetz am Ausweichen hindert.
  explanation: Manövrierbehindert ist ein Fahrzeug durch die Art seines Einsatzes, etwa beim Baggern oder Tonnenlegen. Für Defekte, Tiefgang und Fischfang gibt es eigene Begriffe.

- number: 102
  text: Du machst nachts diese Lichter aus. Wie ordnest du das Fahrzeug ein?
  correct: Als manövrierbehindert und in Fahrt.
  distractors:
    - Als manövrierunfähig und in Fahrt.
    - Als tiefgangbehindert und in Fahrt.
    - Als Treibnetzfischer bei der Arbeit.
  explanation: Die Rundumlichter Rot-Weiß-Rot bedeuten manövrierbehindert. Da kein Ankerlicht brennt, ist das Fahrzeug in Fahrt, wenn auch ohne Fahrt durchs Wasser.

- number: 103
  text: Welche Beschreibung passt zu diesen Lichtern?
  correct: Manövrierbehindert, mit Fahrt durchs Wasser, ab 50 m Länge.
  distractors:
    - Manövrierbehindert, ohne Fahrt durchs Wasser, ab 50 m Länge.
    - Manövrierunfähig, mit Fahrt durchs Wasser, ab 50 m Länge.
    - Tiefgangbehindert, mit Fahrt durchs Wasser, ab 50 m Länge.
  explanation: Rot-Weiß-Rot heißt manövrierbehindert. Topp-, Seiten- und Hecklicht brennen nur bei Fahrt durchs Wasser, und das zweite Topplicht ist ab 50 m Pflicht.

- number: 104
  text: Ein Schiff hat diese Signalkörper gesetzt. Was bedeuten sie?
  correct: Es ist manövrierbehindert.
  distractors:
    - Es ist manövrierunfähig.
    - Es ist auf Grund gelaufen.
    - Es ist beim Fischen.
  explanation: 'Ball, Rhombus, Ball ist das Tagsignal für manövrierbehindert. Es entspricht den Lichtern Rot-Weiß-Rot: Ball für Rot, Rhombus für Weiß.'

- number: 148
  text: Dieses Fahrzeug liegt vor dir im Fahrwasser. Was tut es, und wo fährst du vorbei?
  correct: Es baggert; ich passiere auf der Seite der zwei Rhomben.
  distractors:
    - Es baggert; ich passiere auf der Seite der zwei Bälle.
    - Es baggert; ich darf es auf keiner Seite passieren.
    - Es sitzt auf Grund; ich passiere auf der Seite der zwei Bälle.
  explanation: Ball-Rhombus-Ball zeigt ein manövrierbehindertes Fahrzeug, hier bei Bagger- oder Unterwasserarbeiten. Zwei Bälle markieren die Seite mit dem Hindernis, zwei Rhomben die Passierseite.

- number: 149
  text: Im Fahrwasser begegnet dir nachts dieser Bagger. Was erkennst du, und wo passierst du ihn?
  correct: Fahrt durchs Wasser, keine Behinderung; ich fahre rechts vorbei.
  distractors:
    - Fahrt durchs Wasser, keine Behinderung; ich wähle die Seite frei.
    - Fahrt durchs Wasser, Behinderung rechts; ich fahre links vorbei.
    - Keine Fahrt durchs Wasser, keine Behinderung; ich fahre rechts vorbei.
  explanation: Zeigt der manövrierbehinderte Bagger auf beiden Seiten Grün über Grün, behindert er die Schifffahrt nicht, und du passierst ihn in Fahrtrichtung rechts. Die Seitenlichter zeigen Fahrt durchs Wasser.

- number: 150
  text: Ein Bagger zeigt diese Lichter. Was erkennst du, und wo passierst du ihn?
  correct: Keine Fahrt durchs Wasser; ich nehme die Seite mit Grün über Grün.
  distractors:
    - Keine Fahrt durchs Wasser; ich nehme die Seite mit Rot über Rot.
    - Fahrt durchs Wasser; ich nehme die Seite mit Grün über Grün.
    - Keine Fahrt durchs Wasser; ich folge dem Rechtsfahrgebot.
  explanation: Zwei rote Rundumlichter markieren die Seite mit dem Hindernis, zwei grüne die Passierseite. Weil Topp- und Seitenlichter fehlen, macht der manövrierbehinderte Bagger keine Fahrt durchs Wasser.
