- number: 151
  text: Ein Schiff führt bei Tag und bei Nacht diese Zeichen. Wie verhältst du dich?
  correct: 'Es hat Gefahrgut geladen: Abstand halten, nicht rauchen, kein Feuer.'
  distractors:
    - 'Es hat Taucher im Wasser: Abstand halten und sehr langsam fahren.'
    - 'Es ist in Seenot: heranfahren, Hilfe anbieten und die Rettung rufen.'
    - 'Es ist im Behördeneinsatz: aufstoppen und auf Anweisungen warten.'
  explanation: 'Die rote Flagge B und nachts ein rotes Rundumlicht warnen vor gefährlichen Gütern. Schon ein Funke kann Gase entzünden, darum gilt: Abstand, kein Rauchen, kein offenes Feuer.'

- number: 154
  text: Ein Boot mit diesen Lichtern nähert sich schnell. Womit rechnest du?
  correct: Mit einem Behördenboot im Einsatz, das von den Verkehrsregeln abweichen darf.
  distractors:
    - Mit einem Lotsenboot im Einsatz, das auf der linken Fahrwasserseite fahren darf.
    - Mit einem Marineboot mit Munition an Bord, von dem ich Abstand halten muss.
    - Mit einem tiefgangbehinderten Schiff, das ich nicht behindern darf.
  explanation: Das blaue Funkellicht zeigt ein Fahrzeug des öffentlichen Dienstes im Einsatz. Wie ein Streifenwagen mit Blaulicht darf es von den Verkehrsvorschriften abweichen.

- number: 155
  text: Voraus steigen Leuchtkugeln mit weißen Sternen auf. Was heißt das für dich?
  correct: Bundeswehr oder Bundespolizei üben; ich halte mich frei.
  distractors:
    - Ein Fahrzeug ist in Seenot; ich fahre hin und leiste Hilfe.
    - Ein Fischer warnt vor seinen Netzen; ich halte Abstand.
    - Ein Schiff ruft einen Lotsen; ich halte Kurs und Fahrt.
  explanation: 'Weiße Sterne warnen bei Übungen: Sie kommen von Bundeswehr, Bundespolizei oder einem Schlepper mit Schießscheiben. Seenot wird dagegen mit roten Sternen angezeigt.'

- number: 185
  text: Ein Boot der Wasserschutzpolizei zeigt dir diese Flagge. Was verlangt es?
  correct: Du sollst anhalten.
  distractors:
    - Du sollst ihm folgen.
    - Du sollst Abstand halten.
    - Du sollst umkehren.
  explanation: Die Flagge mit zwei gelben und zwei schwarzen Feldern ist der Buchstabe L des Internationalen Signalbuchs. Mit ihr fordern Behördenfahrzeuge zum Anhalten auf.
