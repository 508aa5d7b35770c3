- number: 169
  text: Du willst auf einer Seeschifffahrtsstraße Wasserski laufen, Wassermotorrad fahren oder windsurfen. Wo ist das erlaubt?
  correct: Neben dem Fahrwasser, wo nicht verboten; im Fahrwasser nur, wo freigegeben.
  distractors:
    - Im Fahrwasser, wo nicht verboten; neben dem Fahrwasser nur, wo freigegeben.
    - Im und neben dem Fahrwasser, solange ich mindestens 100 m vom Ufer wegbleibe.
    - Nur neben dem Fahrwasser; im Fahrwasser gibt es keine Ausnahmen.
  explanation: 'Außerhalb des Fahrwassers ist es erlaubt, solange die GDWS es nicht verbietet. Im Fahrwasser braucht es eine Freigabe: per Bekanntmachung oder durch blaue Tafeln mit weißem Symbol.'

- number: 170
  text: Du ziehst einen Wasserskiläufer, und ein Motorboot nähert sich von Backbord. Wie verhältst du dich?
  correct: Ich weiche dem Motorboot aus.
  distractors:
    - Ich halte Kurs, weil ich von rechts komme.
    - Ich halte Kurs, weil ich als Schleppverband gelte.
    - Ich kreuze zügig vor seinem Bug.
  explanation: Zugboote von Wasserskiläufern, Wassermotorräder und Segelsurfer müssen allen anderen Fahrzeugen ausweichen, egal von welcher Seite diese kommen.

- number: 179
  text: Vor einem Strand steht dieses Zeichen. Was verlangt es von dir?
  correct: Höchstens 8 km/h durchs Wasser, bis 500 m vom Ufer.
  distractors:
    - Höchstens 8 km/h über Grund, bis 100 m vom Ufer.
    - Höchstens 8 Knoten durchs Wasser, bis 500 m vom Ufer.
    - Höchstens 8 Knoten über Grund, bis 100 m vom Ufer.
  explanation: 'Die Stange mit dem gelben liegenden Kreuz schützt Badende: Innerhalb von 500 m vom Ufer sind höchstens 8 km/h (4,3 kn) Fahrt durchs Wasser erlaubt.'

- number: 180
  text: Du näherst dich mit dem Motorboot dieser Tonne. Was gilt für die Fläche, die sie bezeichnet?
  correct: Sie ist wegen Badebetriebs für Motorboote und Wassermotorräder gesperrt.
  distractors:
    - Sie darf wegen Badebetriebs nur mit höchstens 4,3 Knoten befahren werden.
    - Sie ist ein Warngebiet, das ich mit erhöhter Vorsicht befahren darf.
    - Sie ist für Wasserskiläufer und Wassermotorräder freigegeben.
  explanation: Die weiße Tonne mit gelbem Kreuz begrenzt eine Badefläche. Maschinenfahrzeuge und Wassermotorräder dürfen dort gar nicht hinein, auch nicht langsam.

- number: 181
  text: Du fährst außerhalb des Fahrwassers 300 m vor einem Strand, an dem gebadet wird. Wie schnell darfst du höchstens sein?
  correct: 4,3 kn (8 km/h).
  distractors:
    - 2,7 kn (5 km/h).
    - 5,4 kn (10 km/h).
    - 8 kn (15 km/h).
  explanation: Bei erkennbarem Badebetrieb gelten bis 500 m vom Ufer höchstens 8 km/h durchs Wasser. Geteilt durch 1,852 sind das 4,3 Knoten.
