- number: 200
  text: In welchem Quadranten einer Gefahrenstelle liegen diese Zeichen?
  correct: Im Nordquadranten.
  distractors:
    - Im Ostquadranten.
    - Im Südquadranten.
    - Im Westquadranten.
  explanation: Beide Kegelspitzen zeigen nach oben, wie Norden auf der Karte, und Schwarz steht über Gelb. Das Zeichen liegt nördlich der Gefahr.

- number: 201
  text: Auf welcher Seite passierst du ein solches Zeichen?
  correct: Östlich davon.
  distractors:
    - Westlich davon.
    - Nördlich davon.
    - Südlich davon.
  explanation: Kegelspitzen, die voneinander weg zeigen, und Schwarz-Gelb-Schwarz bezeichnen den Ostquadranten. Das freie Wasser liegt im Osten.

- number: 202
  text: Du sichtest eines dieser Zeichen. Wo ist das sichere Wasser?
  correct: Im Süden des Zeichens.
  distractors:
    - Im Norden des Zeichens.
    - Im Osten des Zeichens.
    - Im Westen des Zeichens.
  explanation: Beide Kegelspitzen zeigen nach unten, wie Süden auf der Karte, und Schwarz liegt unter Gelb. Das Zeichen steht im Südquadranten der Gefahrenstelle.

- number: 203
  text: Solche Zeichen warnen vor einer Untiefe. Auf welcher Seite der Untiefe liegen sie?
  correct: Auf der Westseite.
  distractors:
    - Auf der Ostseite.
    - Auf der Nordseite.
    - Auf der Südseite.
  explanation: 'Zeigen die Kegelspitzen zueinander, entsteht eine Wespentaille: W wie West. Das Zeichen liegt im Westquadranten der Gefahrenstelle, und dort fährst du vorbei.'

- number: 204
  text: Eine Tonne zeigt nachts eine dieser Kennungen. Wo fährst du vorbei?
  correct: Nördlich der Tonne.
  distractors:
    - Östlich der Tonne.
    - Südlich der Tonne.
    - Westlich der Tonne.
  explanation: Weißes Funkeln ohne Pause gehört zum Nordquadranten, auf dem Zifferblatt die 12. Die Gefahrenstelle wird nördlich passiert.

- number: 205
  text: Du beobachtest eines dieser Feuer. Auf welcher Seite umfährst du die Gefahrenstelle?
  correct: Auf der Ostseite.
  distractors:
    - Auf der Westseite.
    - Auf der Nordseite.
    - Auf der Südseite.
  explanation: Drei Funkel je Gruppe entsprechen 3 Uhr auf dem Zifferblatt, also Osten. Dort liegt die Tonne, und dort fährst du vorbei.

- number: 206
  text: Zu welchem Kardinalzeichen gehören diese Kennungen?
  correct: Zur Südtonne.
  distractors:
    - Zur Nordtonne.
    - Zur Osttonne.
    - Zur Westtonne.
  explanation: Sechs Funkel entsprechen 6 Uhr auf dem Zifferblatt, also dem Südquadranten. Der Blink danach verhindert, dass du sie mit drei oder neun verwechselst.

- number: 207
  text: Zähle die Funkel einer Gruppe. Was folgt daraus?
  correct: 'Westquadrant: Ich passiere westlich der Tonne.'
  distractors:
    - 'Westquadrant: Ich passiere östlich der Tonne.'
    - 'Südquadrant: Ich passiere südlich der Tonne.'
    - 'Nordquadrant: Ich passiere nördlich der Tonne.'
  explanation: Neun Funkel entsprechen 9 Uhr auf dem Zifferblatt, also Westen. Ein Kardinalzeichen passierst du immer auf der Seite, nach der es heißt.
