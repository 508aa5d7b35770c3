- number: 17
  text: Was ist hinter dieser Tafel untersagt?
  correct: Das Überholen, für alle Fahrzeuge.
  distractors:
    - Das Überholen, nur für Fahrzeuge unter 20 m.
    - Das Begegnen, für alle Fahrzeuge.
    - Das Begegnen, nur für Fahrzeuge ab 20 m.
  explanation: Zwei Pfeile in dieselbe Richtung stehen für das Überholen, der rote Schrägstrich verbietet es. Eine Längengrenze nennt die Tafel nicht.

- number: 18
  text: Du fährst auf diese Tafel zu. Was kündigt sie an?
  correct: Eine Engstelle, in der sich Fahrzeuge nicht begegnen dürfen.
  distractors:
    - Eine Engstelle, in der sich nur Sportboote begegnen dürfen.
    - Eine Strecke, auf der Fahrzeuge nicht überholen dürfen.
    - Eine Strecke, auf der Fahrzeuge nicht wenden dürfen.
  explanation: Entgegengesetzte Pfeile stehen für Gegenverkehr. Durchgestrichen bedeuten sie ein Begegnungsverbot, weil die Engstelle nicht genug Platz für zwei bietet.

- number: 19
  text: Am Ufer steht diese Tafel. Wie reagierst du?
  correct: Ich fahre so langsam, dass weder Sog noch Wellenschlag stören.
  distractors:
    - Ich halte mindestens 100 m Abstand vom überspülten Strand.
    - Ich sichere das Boot, weil voraus mit hohem Seegang zu rechnen ist.
    - Ich behalte mein Tempo, weil hier kein Seegang auftritt.
  explanation: Die durchgestrichenen Wellen meinen die Wellen deines eigenen Bootes. Sog und Wellenschlag können Ufer, Anlagen und festgemachte Boote beschädigen.

- number: 22
  text: Was verbietet diese Tafel, und wem?
  correct: Das Ankern, und zwar jedem Fahrzeug.
  distractors:
    - Das Ankern, aber nur Fahrzeugen ab 12 m.
    - Das Ankern, aber nur Sportbooten.
    - Das Ankern und das Festmachen, jedem Fahrzeug.
  explanation: Der durchgestrichene Anker verbietet das Ankern, unabhängig von Art und Größe des Fahrzeugs. Für das Festmachen gibt es eine eigene Tafel.

- number: 23
  text: An einer Kaimauer hängen diese beiden Tafeln. Was gilt dort?
  correct: Niemand darf hier festmachen oder liegen.
  distractors:
    - Nur Sportboote dürfen hier festmachen und liegen.
    - Nur Berufsschiffe dürfen hier festmachen und liegen.
    - Niemand darf hier ankern oder wenden.
  explanation: Der durchgestrichene Poller verbietet das Festmachen, das durchgestrichene P das Liegen. Ohne Zusatztafel gilt beides für alle Fahrzeuge.

- number: 177
  text: Worauf weisen diese Sichtzeichen bei Tag und bei Nacht hin?
  correct: Auf eine schutzbedürftige Anlage.
  distractors:
    - Auf eine gesperrte Teilstrecke.
    - Auf eine außergewöhnliche Behinderung.
    - Auf eine geschlossene Schleuse.
  explanation: Ein roter Zylinder oder die Lichter Weiß-Rot-Weiß kennzeichnen eine schutzbedürftige Anlage. Nimm dort Fahrt heraus und vermeide Sog und Wellenschlag.
