- number: 84
  text: Nebel zieht auf. Du passt die Geschwindigkeit an und gibst Schallsignale. Was ist außerdem für jedes Fahrzeug vorgeschrieben?
  correct: Positionslichter führen und gehörig Ausguck halten.
  distractors:
    - Das Radar einschalten und gehörig Ausguck halten.
    - Positionslichter führen und das AIS einschalten.
    - Positionslichter führen und den Radarreflektor setzen.
  explanation: 'Vier Pflichten gelten bei verminderter Sicht für alle: sichere Geschwindigkeit, Schallsignale, Positionslichter und Ausguck. Radar, AIS und Reflektor helfen, ersetzen aber keine davon.'

- number: 138
  text: Im Nebel hörst du schräg voraus das Signal eines Schiffes, das du nicht siehst. Du gibst selbst Signal. Was tust du außerdem?
  correct: Nur noch so viel Fahrt machen, dass ich steuern kann, notfalls stoppen.
  distractors:
    - Kurs und Geschwindigkeit halten, bis ich das andere Schiff sehen kann.
    - Sofort hart nach Steuerbord drehen und mit gleicher Fahrt ausweichen.
    - Mehr Fahrt aufnehmen, um den Gefahrenbereich schneller zu verlassen.
  explanation: Nach Gehör lassen sich Ort und Kurs des anderen nicht sicher bestimmen. Deshalb gibst du Signal, gehst auf die geringste steuerfähige Fahrt, stoppst notfalls und manövrierst vorsichtig.

- number: 271
  text: Dichter Nebel überrascht dich im Fahrwasser, und du hast weder Radar noch AIS. Was ist gute Seemannschaft?
  correct: Das Fahrwasser verlassen und im Flachen ankern, sonst ganz rechts bleiben.
  distractors:
    - An Ort und Stelle ankern, sonst dem Kielwasser eines Schiffes folgen.
    - In der Mitte des Fahrwassers bleiben und dabei laufend die Tiefe loten.
    - Ganz rechts im Fahrwasser bleiben und bis zum nächsten Hafen fahren.
  explanation: Ohne Ortung bemerkst du große Schiffe zu spät, deshalb ankerst du im flachen Wasser neben dem Fahrwasser, wo sie dich nicht erreichen. Nur wenn du nicht hinauskommst, hältst du dich äußerst rechts.

- number: 274
  text: Du erfüllst im Nebel alle Pflichten der KVR und nutzt deine Navigationsgeräte sorgfältig. Was gebietet die seemännische Sorgfalt noch?
  correct: Radarreflektor und AIS einsetzen und die Radarberatung auf UKW mithören.
  distractors:
    - Radarreflektor und AIS einsetzen und ständig Kurs und Fahrt per Funk melden.
    - Die Selbststeueranlage einschalten und eine eigene Radarberatung anfordern.
    - Die Selbststeueranlage einschalten und unter Deck den Plotter beobachten.
  explanation: 'Radarreflektor und AIS machen dich für andere erkennbar. Die Landradarberatung hörst du nur mit: So kennst du die Verkehrslage, ohne den Funkkanal zu belegen.'
