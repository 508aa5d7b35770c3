- number: 256
  text: Du schleppst ein Boot durch hohe See. Wonach bemisst du die Schleppleine?
  correct: 'Nach der Wellenlänge: wenigstens das Zwei- bis Dreifache.'
  distractors:
    - 'Nach der Wellenhöhe: wenigstens das Zwei- bis Dreifache.'
    - 'Nach der Bootslänge: wenigstens das Zwei- bis Dreifache.'
    - 'Nach der Wassertiefe: wenigstens das Zwei- bis Dreifache.'
  explanation: Bei zwei oder drei Wellenlängen Abstand steigen und fallen beide Boote im Gleichtakt. Die lange Leine federt außerdem und kommt nicht ruckartig steif.

- number: 257
  text: Du nimmst ein Sportboot in Schlepp, passt die Leine dem Seegang an und fährst ruckfrei los. Wie schnell darfst du höchstens werden?
  correct: So schnell, wie der Anhang allein in Verdrängerfahrt läuft.
  distractors:
    - So schnell, wie der Anhang allein in Gleitfahrt läuft.
    - So schnell, wie dein eigenes Boot in Verdrängerfahrt läuft.
    - So schnell, wie dein eigenes Boot in Gleitfahrt läuft.
  explanation: Das Tempo richtet sich nach der Verdrängerfahrt des Anhangs, also des geschleppten Bootes; darüber wächst der Zug gefährlich. Die Leine muss zum Seegang passen und darf nicht einrucken.
