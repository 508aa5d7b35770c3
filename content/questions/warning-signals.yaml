- number: 16
  text: Von einem Schiff hörst du immer wieder diese Tonfolge. Was ist das, und was tust du?
  correct: Das Bleib-weg-Signal; ich entferne mich sofort.
  distractors:
    - Das Gefahr- und Warnsignal; ich stoppe sofort auf.
    - Ein Seenotsignal; ich fahre hin und helfe.
    - Das Signal eines Ankerliegers; ich passiere langsam.
  explanation: Kurz-lang in ständiger Folge ist das Bleib-weg-Signal. Gefährliche Güter können austreten oder explodieren, deshalb musst du sofort weg.
  soundSignal: [short, long, short, long, short, long, short, long, short, long]

- number: 162
  text: Im Fahrwasser ertönt dieses Signal. Worum handelt es sich?
  correct: Um das allgemeine Gefahr- und Warnsignal.
  distractors:
    - Um das Bleib-weg-Signal eines Gefahrgutschiffs.
    - Um die Sperrung der Seeschifffahrtsstraße.
    - Um die Aufforderung der Polizei zum Anhalten.
  explanation: Ein langer und vier kurze Töne, zweimal gegeben, sind das allgemeine Gefahr- und Warnsignal. Ein Fahrzeug gefährdet ein anderes oder wird selbst gefährdet.
  soundSignal: [long, short, short, short, short, pause, long, short, short, short, short]

- number: 163
  text: Du musst das allgemeine Gefahr- und Warnsignal geben. Welche Tonfolge ist richtig?
  correct: 'Zweimal: lang, viermal kurz (▬●●●●).'
  distractors:
    - 'Zweimal: kurz, viermal lang (●▬▬▬▬).'
    - 'Zweimal: lang, zweimal kurz (▬●●).'
    - 'Zweimal: dreimal lang (▬▬▬).'
  explanation: Auf einen langen Ton folgen vier kurze, dann wird die Gruppe wiederholt. Zweimal drei lange Töne würden dagegen eine Sperrung melden.

- number: 164
  text: In welcher Lage gibst du das allgemeine Gefahr- und Warnsignal?
  correct: Ich gefährde ein anderes Fahrzeug, oder es gefährdet mich.
  distractors:
    - Ich möchte ein anderes Fahrzeug an Steuerbord überholen.
    - Ich bin manövrierunfähig, auch wenn niemand gefährdet ist.
    - Ich brauche die Hilfe eines anderen Fahrzeugs.
  explanation: Das Signal warnt vor einer Gefährdung zwischen Fahrzeugen. Es gilt in beide Richtungen, gleich von wem die Gefahr ausgeht.

- number: 172
  text: Dein Boot ist im Fahrwasser gesunken, die Crew ist in Sicherheit. Wem meldest du das Hindernis samt Position?
  correct: Der Schifffahrtspolizeibehörde.
  distractors:
    - Den Seenotrettern der DGzRS.
    - Dem Bundesamt für Seeschifffahrt und Hydrographie.
    - Dem Hafenmeister deines Heimathafens.
  explanation: Für die Sicherheit des Verkehrs ist die Schifffahrtspolizeibehörde zuständig. Mit der Position kann sie andere warnen und das Hindernis kennzeichnen lassen.
