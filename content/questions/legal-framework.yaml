- number: 73
  text: Wie weit reicht der Geltungsbereich der Kollisionsverhütungsregeln (KVR)?
  correct: Über die Hohe See und alle mit ihr verbundenen Gewässer, die Seeschiffe befahren können.
  distractors:
    - Über die Hohe See, aber nur bis zur äußeren Grenze des jeweiligen Küstenmeers.
    - Über die deutschen Seeschifffahrtsstraßen und das vorgelagerte deutsche Küstenmeer.
    - Über die Hohe See und ihre Randmeere, jedoch nicht über die Verkehrstrennungsgebiete darin.
  explanation: Die KVR sind internationales Recht. Sie begleiten ein Seeschiff von der Hohen See bis in jedes damit zusammenhängende Gewässer, das es befahren kann.

- number: 74
  text: Auf der Unterelbe verlangen KVR und SeeSchStrO in einer Situation Verschiedenes. Woran hältst du dich?
  correct: An die SeeSchStrO, weil sie als speziellere Vorschrift vorgeht.
  distractors:
    - An die KVR, weil internationales Recht immer vorgeht.
    - An diejenige der beiden Vorschriften, die zuletzt geändert wurde.
    - An die Vorschrift, auf die ich mich über Funk einige.
  explanation: 'Das Besondere geht dem Allgemeinen vor: Wo die SeeSchStrO gilt und etwas anders regelt als die KVR, hat sie Vorrang.'

- number: 85
  text: Du willst nachlesen, welche Laternen, Sichtzeichen und Schallsignalanlagen dein Boot braucht und wo sie hingehören. Was ziehst du neben KVR und SeeSchStrO heran?
  correct: Die Schifffahrtsordnung Emsmündung.
  distractors:
    - Die Sportbootführerscheinverordnung.
    - Die Schiffssicherheitsverordnung.
    - Die Verordnung über die Sicherung der Seefahrt.
  explanation: Lichter, Sichtzeichen und Schallsignale gehören zum Verkehrsrecht. Sie stehen deshalb in den drei Verkehrsordnungen KVR, SeeSchStrO und EmsSchO.

- number: 86
  text: Du kaufst neue Positionslaternen und ein Signalhorn für dein Boot unter deutscher Flagge. Welchen Nachweis brauchen sie?
  correct: Eine Baumusterzulassung des BSH oder eine gleichwertige aus der EU.
  distractors:
    - Eine Prüfung durch den TÜV, erkennbar am GS-Zeichen auf dem Gehäuse.
    - Ein CE-Zeichen und eine Angabe des Herstellers zur Reichweite.
    - Eine Bescheinigung einer anerkannten Klassifikationsgesellschaft.
  explanation: 'Das Baumuster muss zugelassen sein: vom Bundesamt für Seeschifffahrt und Hydrographie (BSH) oder gleichwertig von einem EU-Staat. CE- oder GS-Zeichen ersetzen das nicht.'

- number: 152
  text: Du willst wissen, ob dein Revier eine Seeschifffahrtsstraße ist. Welche beiden Vorschriften legen das fest?
  correct: SeeSchStrO und EmsSchO.
  distractors:
    - SeeSchStrO und KVR.
    - EmsSchO und KVR.
    - Seeaufgabengesetz und KVR.
  explanation: Seeschifffahrtsstraßen-Ordnung (SeeSchStrO) und Schifffahrtsordnung Emsmündung (EmsSchO) nennen die Wasserflächen, auf denen sie gelten. Die weltweiten KVR grenzen keine deutschen Reviere ab.

- number: 153
  text: Für einzelne Seeschifffahrtsstraßen gibt es örtliche Sonderregeln, die SeeSchStrO und EmsSchO ergänzen. Wo stehen sie?
  correct: In den Bekanntmachungen der GDWS.
  distractors:
    - In den Nachrichten für Seefahrer des BSH.
    - In der Broschüre „Sicherheit auf dem Wasser“.
    - In den Anlagen zu den KVR.
  explanation: Was nur in einem bestimmten Revier gilt, regelt die Generaldirektion Wasserstraßen und Schifffahrt (GDWS) in ihren Bekanntmachungen. Nachrichten für Seefahrer melden dagegen Änderungen, etwa an Tonnen.

- number: 167
  text: Auf der Kieler Förde begegnest du neben dem Fahrwasser einem anderen Boot. Wonach richtet sich, wer ausweicht?
  correct: Nach den Kollisionsverhütungsregeln.
  distractors:
    - Nach den Vorfahrtsregeln der SeeSchStrO.
    - Nach der Binnenschifffahrtsstraßen-Ordnung.
    - Nach der örtlichen Hafenordnung.
  explanation: Die besonderen Vorfahrtsregeln der Seeschifffahrtsstraßen gelten nur im Fahrwasser. Außerhalb davon weichen Fahrzeuge einander nach den KVR aus.
