- number: 126
  text: Auf offener See segeln zwei Yachten auf Kollisionskurs, beide mit Wind von Steuerbord. Welche weicht aus?
  correct: Die Yacht in Luv.
  distractors:
    - Die Yacht in Lee.
    - Die schnellere Yacht.
    - Die kleinere Yacht.
  explanation: Haben zwei Segler den Wind von derselben Seite, weicht das luvwärtige Boot dem leewärtigen aus. Es hat freien Wind und kann leichter manövrieren.

- number: 128
  text: Du fährst außerhalb des Fahrwassers unter Motor. Von Backbord nähert sich eine Yacht nur unter Segeln, die Peilung steht. Was ist deine Pflicht?
  correct: Ich weiche der Yacht aus.
  distractors:
    - Ich halte Kurs und Geschwindigkeit.
    - Ich warne die Yacht und fahre weiter.
    - Ich warte, bis sie abdreht.
  explanation: Ein Maschinenfahrzeug ist nicht vom Wind abhängig und weicht deshalb dem Segelfahrzeug aus, egal ob es von Backbord oder von Steuerbord kommt.

- number: 129
  text: Auf offener See läufst du unter Motor auf ein manövrierunfähiges Schiff zu, das du gut sehen kannst. Was verlangen die KVR von dir?
  correct: Ich muss ausweichen, die Seite wähle ich nach Lage.
  distractors:
    - Ich muss ausweichen, und zwar stets nach Steuerbord.
    - Ich muss Kurs halten, wenn es an Backbord liegt.
    - Ich muss Kurs halten und nur die Fahrt verringern.
  explanation: Ein manövrierunfähiges Fahrzeug kann selbst nicht ausweichen, also muss es das Maschinenfahrzeug tun. Ein bestimmtes Manöver schreiben die KVR dafür nicht vor.

- number: 130
  text: Ein manövrierbehinderter Kabelleger und dein Motorboot haben sich auf offener See in Sicht und sind auf Kollisionskurs. Wer ist ausweichpflichtig?
  correct: Mein Motorboot, auch wenn er von Backbord kommt.
  distractors:
    - Der Kabelleger, wenn er mich an Steuerbord hat.
    - Der Kabelleger, solange er Fahrt durchs Wasser macht.
    - Beide, jeder mit einer Drehung nach Steuerbord.
  explanation: Ein manövrierbehindertes Fahrzeug ist durch seine Arbeit gebunden. Das frei bewegliche Maschinenfahrzeug muss ihm deshalb ausweichen.

- number: 131
  text: Außerhalb des Fahrwassers siehst du von deinem Motorboot aus einen Kutter, der sein Netz schleppt. Die Peilung steht. Was gilt?
  correct: Ich weiche aus, weil er fischt.
  distractors:
    - Er weicht aus, wenn ich von rechts komme.
    - Er weicht aus, weil er langsamer ist.
    - Wir weichen beide aus.
  explanation: Das Fanggerät schränkt ein fischendes Fahrzeug beim Manövrieren ein. Ein Maschinenfahrzeug muss ihm daher ausweichen, rechts vor links gilt hier nicht.

- number: 132
  text: Du segelst auf offener See ohne Motor. Ein fischender Trawler ist in Sicht, die Peilung steht. Was musst du tun?
  correct: Ausweichen, egal woher der Wind kommt.
  distractors:
    - Kurs halten, egal woher der Wind kommt.
    - Nur bei Wind von Backbord ausweichen.
    - Nur dann Kurs halten, wenn ich in Lee bin.
  explanation: Fischende Fahrzeuge stehen in der Rangfolge über Seglern, weil ihr Fanggerät sie behindert. Das Segelfahrzeug muss also ausweichen.

- number: 133
  text: Dieses Schiff nähert sich deinem Sportboot. Welche Pflicht hast du ihm gegenüber?
  correct: Ich darf seine sichere Durchfahrt nicht behindern.
  distractors:
    - Ich muss meinen Kurs und meine Fahrt beibehalten.
    - Ich muss es an seiner Steuerbordseite passieren.
    - Ich muss vor allem Sog und Wellenschlag vermeiden.
  explanation: Der schwarze Zylinder kennzeichnet ein tiefgangbehindertes Fahrzeug. Es kann das tiefe Wasser nicht verlassen, also lässt du ihm frühzeitig genug Raum.

- number: 134
  text: Nachts siehst du diese Lichter. Worauf musst du bei deiner Kurswahl achten?
  correct: Das Schiff muss sicher und unbehindert durchfahren können.
  distractors:
    - Das Schiff muss mir ausweichen, wenn ich von rechts komme.
    - Das Schiff sitzt fest und darf keine Wellen abbekommen.
    - Das Schiff darf nur an seiner Steuerbordseite passiert werden.
  explanation: Drei rote Rundumlichter übereinander zeigen ein tiefgangbehindertes Fahrzeug. Es ist auf das tiefe Wasser angewiesen, deshalb darfst du seine sichere Durchfahrt nicht behindern.
