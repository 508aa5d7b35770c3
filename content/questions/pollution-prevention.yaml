- number: 38
  text: Dein Boot braucht ein neues Antifouling. Welche Stelle informiert über schadstoffarme Farben und Beschichtungen?
  correct: Das Umweltbundesamt.
  distractors:
    - Das Bundesverkehrsministerium.
    - Das Hafenamt.
    - Die Wasserschutzpolizei.
  explanation: Farben, Lacke und Antifouling können Giftstoffe ins Wasser abgeben. Über schonende Produkte informiert die Fachbehörde für Umweltschutz, das Umweltbundesamt.

- number: 43
  text: Beim Filterwechsel ist Diesel in die Bilge gelaufen. Wie wirst du ihn los?
  correct: Mit Lappen aufsaugen und diese umweltgerecht entsorgen.
  distractors:
    - Mit Spülmittel auflösen und dann über Bord pumpen.
    - Mit Wasser verdünnen und weit draußen auf See lenzen.
    - Die Luken öffnen und ihn über Nacht verdunsten lassen.
  explanation: Öl und Treibstoff dürfen nicht ins Wasser gelangen, auch nicht verdünnt oder mit Zusätzen. Lappen nehmen sie auf und lassen sich an Land fachgerecht entsorgen.

- number: 230
  text: Auf einem längeren Törn fallen Müll, Essensreste und Altöl an. Wohin damit?
  correct: Alles in passenden Behältern sammeln und an Land ordnungsgemäß abgeben.
  distractors:
    - Müll und Altöl an Land abgeben, die Essensreste im Hafenbecken entsorgen.
    - Das Altöl an Land abgeben, leere Dosen und Flaschen auf See versenken.
    - Alles sammeln und erst außerhalb des Küstenmeers über Bord geben.
  explanation: Nichts gehört über Bord. Abfälle, Öl und andere Betriebsstoffe bleiben in geeigneten Behältern, bis du sie an Land vorschriftsmäßig entsorgen kannst.
