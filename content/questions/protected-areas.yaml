- number: 216
  text: Du willst prüfen, ob dein Kurs durch ein Naturschutzgebiet führt. Wo siehst du dessen Grenzen?
  correct: In den See- und Sportschifffahrtskarten des BSH.
  distractors:
    - In den Anlagen zur Seeschifffahrtsstraßen-Ordnung.
    - Im Anhang zum Bundesnaturschutzgesetz.
    - Im Leuchtfeuerverzeichnis des BSH.
  explanation: Die Grenzen brauchst du beim Navigieren. Das Bundesamt für Seeschifffahrt und Hydrographie (BSH) trägt sie deshalb in seine Seekarten und Sportschifffahrtskarten ein.

- number: 217
  text: Wo kannst du an Bord in Kurzform nachlesen, ob und wie du ein Naturschutzgebiet an der Küste befahren darfst?
  correct: In den Hinweisen auf den Karten des BSH.
  distractors:
    - In den Fahrregeln der SeeSchStrO.
    - In den Anlagen zu den KVR.
    - In den Paragrafen des Bundesnaturschutzgesetzes.
  explanation: Seekarten und Sportschifffahrtskarten des BSH zeigen nicht nur die Grenzen der Schutzgebiete, sondern geben auch die Regeln zum Befahren in Auszügen wieder.

- number: 225
  text: Dein Törn führt durch einen Nationalpark. Was wird von dir verlangt?
  correct: Dass ich die dortigen Befahrensregelungen einhalte.
  distractors:
    - Dass ich mich bei der Nationalparkverwaltung anmelde.
    - Dass ich der Wasserschutzpolizei meine Route mitteile.
    - Dass ich eine Erlaubnis des Ordnungsamts einhole.
  explanation: Was in Naturschutzgebieten und Nationalparks erlaubt ist, steht in den Befahrensregelungen. An sie hältst du dich; anmelden musst du dich bei keiner Behörde.

- number: 226
  text: Mit welchen Vorgaben musst du in den Befahrensregelungen eines Schutzgebiets rechnen?
  correct: Fahrverbote, Beschränkungen, Tempolimits und Regeln für Wasserski, Jetski und Surfen.
  distractors:
    - Fahrverbote, Mindestgeschwindigkeiten und Regeln für das Queren von Verkehrstrennungsgebieten.
    - Sperrungen, Tempolimits und Regeln für die Durchfahrt durch Windparks auf See.
    - Fahrverbote ab bestimmten Windstärken und Regeln für das Befahren von Tiefwasserwegen.
  explanation: Die Regelungen sollen Störungen von Tieren verhindern. Sie verbieten oder beschränken das Befahren, begrenzen das Tempo und regeln Wasserski, Wassermotorräder und Segelsurfen gesondert.

- number: 227
  text: Die Karte zeigt im Nationalpark Wattenmeer eine Erlaubniszone. Wofür kann sie freigegeben sein?
  correct: Für bestimmte Wassersportgeräte.
  distractors:
    - Für bestimmte Fangmethoden der Fischerei.
    - Für Fahrten mit Luftkissenbooten.
    - Für Probebohrungen nach Öl.
  explanation: Erlaubniszonen bündeln störenden Wassersport auf festgelegten Flächen. Dort können bestimmte Wassersportgeräte zugelassen sein, etwa zum Kitesurfen.

- number: 228
  text: Für wen sind die Schnellfahrkorridore der Nordsee-Befahrensverordnung (NordSBefV) ausgewiesen?
  correct: Für die gewerbliche Schifffahrt.
  distractors:
    - Für Sportboote in Gleitfahrt.
    - Für startende Wasserflugzeuge.
    - Für Wasserski und Wassermotorräder.
  explanation: Schnellfahrkorridore sind Wasserflächen für den gewerblichen Verkehr, etwa für Inselfähren. Sportbooten erlauben sie kein höheres Tempo.

- number: 229
  text: Du fährst unter Motor durch einen Nationalpark an der Nordsee. Welches Tempolimit gilt, wenn die NordSBefV für die Stelle nichts anderes festlegt?
  correct: 12 kn über Grund.
  distractors:
    - 12 kn durchs Wasser.
    - 8 kn über Grund.
    - 16 kn durchs Wasser.
  explanation: Die allgemeine Grenze für Maschinenfahrzeuge liegt bei 12 Knoten über Grund. Mitlaufender Strom zählt also mit, maßgeblich ist die Anzeige des GPS.
