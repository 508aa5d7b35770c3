- number: 89
  text: Viele Ausweichregeln gelten nur für Fahrzeuge, die einander „in Sicht“ haben. Wann ist das der Fall?
  correct: Wenn man von jedem der beiden das andere Fahrzeug sehen kann.
  distractors:
    - Wenn jedes der beiden das andere auf dem Radarschirm erkennt.
    - Wenn sich die beiden Fahrzeugführer persönlich sehen können.
    - Wenn ein Beobachter an Land beide Fahrzeuge zugleich sehen kann.
  explanation: '„In Sicht“ heißt gegenseitig und optisch: Von jedem Fahrzeug aus ist das andere zu sehen. Es geht um die Fahrzeuge, nicht um Personen, und ein Radarecho genügt nicht.'

- number: 90
  text: Woran erkennst du, dass du mit sicherer Geschwindigkeit fährst?
  correct: Sie passt zu Verkehr, Sicht und Wetter, und ich kann jederzeit aufstoppen.
  distractors:
    - Sie passt zu Verkehr, Sicht und Wetter, und ich halte niemanden hinter mir auf.
    - Sie passt zu Wind und Seegang, und mein Boot erzeugt keinen Wellenschlag.
    - Sie liegt unter dem Tempolimit, und mein Boot bleibt gut steuerbar.
  explanation: Sicher ist kein fester Wert. Entscheidend ist, dass du bei der aktuellen Verkehrslage, Sicht und Witterung jederzeit rechtzeitig zum Stehen kommst.

- number: 125
  text: Du peilst ein Schiff mehrmals mit dem Kompass. Welche Beobachtung zeigt, dass ihr auf Kollisionskurs seid?
  correct: Die Peilung bleibt gleich, der Abstand nimmt ab.
  distractors:
    - Die Peilung wandert aus, der Abstand nimmt ab.
    - Die Peilung bleibt gleich, der Abstand nimmt zu.
    - Die Peilung wandert aus, sein Kurs bleibt gleich.
  explanation: Kommt ein Fahrzeug näher und seine Peilung steht, erreicht ihr denselben Punkt zur selben Zeit. Sein Kurs allein verrät das nicht.
