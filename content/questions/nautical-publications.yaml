- number: 58
  text: Du suchst Regeln, Ausrüstungstipps und Umwelthinweise eigens für Wassersportler. Was liest du?
  correct: „Sicher auf See“ und „Sicherheit auf dem Wasser“.
  distractors:
    - „Sicher auf See“ und das Internationale Signalbuch.
    - Die Nachrichten für Seefahrer und die Karte 1.
    - Die Verordnung über die Sicherung der Seefahrt.
  explanation: Die Broschüren „Sicherheit auf dem Wasser“ und „Sicher auf See“ sind Ratgeber für den Wassersport. Signalbuch und Verordnungen geben keine solchen Praxistipps.

- number: 231
  text: Du planst einen Törn in ein fremdes Revier. Welche Auswahl enthält nur amtliche Veröffentlichungen, die das Fahrtgebiet beschreiben?
  correct: Seekarte, Seehandbuch, Leuchtfeuerverzeichnis, Gezeitentafeln, Funkdienst, NfS und BfS.
  distractors:
    - Seekarte, Seehandbuch, Verordnung über die Sicherung der Seefahrt, NfS und BfS.
    - Seekarte, Seeschifffahrtsstraßen-Ordnung, Leuchtfeuerverzeichnis, Gezeitentafeln und NfS.
    - Seehandbuch, schifffahrtspolizeiliche Anordnungen, Gezeitentafeln, Funkdienst und BfS.
  explanation: Über ein Revier informieren Seekarten, Seehandbücher, Leuchtfeuerverzeichnis, Gezeitentafeln, Funkdienst, NfS und BfS. Verordnungen und Anordnungen regeln dagegen das Verhalten.

- number: 232
  text: Wozu liest du vor dem Törn die Nachrichten (NfS) und die Bekanntmachungen für Seefahrer (BfS)?
  correct: Um Änderungen an Tonnen, Feuern, Wracks und Untiefen zu erfahren.
  distractors:
    - Um die heutigen Wasserstände an den Pegeln des Reviers zu erfahren.
    - Um Wind, Sicht und Seegang für die nächsten Tage zu erfahren.
    - Um den Wortlaut der geltenden Ausweichregeln zu erfahren.
  explanation: 'NfS und BfS melden, was sich im Revier ändert: Betonnung, Befeuerung, Wracks, Untiefen und sonstige Maßnahmen und Ereignisse, die für die Schifffahrt wichtig sind.'

- number: 234
  text: Du willst dich über eine fremde Küste, ihre Häfen und die Naturverhältnisse informieren. Wozu greifst du?
  correct: Zum Seehandbuch und zum Hafenhandbuch.
  distractors:
    - Zu den Nachrichten für Seefahrer.
    - Zum Leuchtfeuerverzeichnis.
    - Zur Karte 1 (INT 1).
  explanation: 'See- und Hafenhandbücher beschreiben in Text und Bild, was in keine Karte passt: Küste, Ansteuerungen, Häfen sowie Klima, Strom und andere Naturverhältnisse.'

- number: 238
  text: Du brauchst Einzelheiten zu Schifffahrtszeichen, ihren Feuern und zu Signalstellen. Was ziehst du neben dem Leuchtfeuerverzeichnis heran?
  correct: Seekarte und Seehandbuch.
  distractors:
    - Seehandbuch und Gezeitenatlas.
    - Seekarte und Kollisionsverhütungsregeln.
    - Seehandbuch und Signalbuch.
  explanation: Die Seekarte zeigt, wo Zeichen und Signalstellen liegen. Das Leuchtfeuerverzeichnis nennt die Daten der Feuer, und das Seehandbuch beschreibt sie im Zusammenhang des Reviers.
