- number: 28
  text: An einer Schleuse brennen diese Lichter. Was bedeuten sie?
  correct: Die Anlage ist im Moment geschlossen.
  distractors:
    - Die Anlage ist auf Dauer gesperrt.
    - Die Anlage ist nur für Sportboote offen.
    - Die Anlage ist wegen eines Hindernisses verengt.
  explanation: 'Zwei rote Lichter nebeneinander heißen: Brücke, Sperrwerk oder Schleuse ist geschlossen, warte auf die Freigabe. Bei dauerhafter Sperrung stünden sie übereinander.'

- number: 29
  text: Du näherst dich einem Sperrwerk und siehst diese Lichter. Womit rechnest du?
  correct: Es ist dauerhaft gesperrt; Warten lohnt sich nicht.
  distractors:
    - Es ist nur gerade geschlossen; ich warte auf Grün.
    - Es wird gleich geöffnet; ich bereite die Einfahrt vor.
    - Es liegt ein Hindernis darin; ich fahre vorsichtig durch.
  explanation: 'Zwei rote Lichter übereinander zeigen, dass die Anlage auf Dauer gesperrt ist. Nebeneinander hießen sie nur: zurzeit geschlossen.'

- number: 30
  text: Das Schleusensignal wechselt auf diese Lichter. Was gilt jetzt?
  correct: Du darfst einfahren; der Gegenverkehr ist gesperrt.
  distractors:
    - Du darfst einfahren, musst aber mit Gegenverkehr rechnen.
    - Du wartest noch, weil sich das Tor gerade erst öffnet.
    - Du wartest noch, bis dein Boot aufgerufen wird.
  explanation: Zwei grüne Lichter nebeneinander geben die Einfahrt frei. Die Gegenrichtung ist dann gesperrt, dir kommt also niemand entgegen.

- number: 178
  text: Du wartest vor einer Drehbrücke und hörst von dort dieses Signal. Was tust du?
  correct: Weiter warten, denn sie kann vorübergehend nicht öffnen.
  distractors:
    - Langsam anfahren, denn die Öffnung wird gerade vorbereitet.
    - Sofort wegfahren, denn es droht eine Explosion.
    - Umkehren, denn die ganze Wasserstraße ist gesperrt.
  explanation: Vier kurze Töne melden, dass Brücke, Sperrwerk oder Schleuse vorübergehend nicht öffnen kann. Unterbrich die Fahrt, bis die Freigabe kommt.
  soundSignal: [short, short, short, short]
