- number: 10
  text: In welcher Zeit müssen deine Positionslichter brennen?
  correct: Ab Sonnenuntergang bis Sonnenaufgang, bei verminderter Sicht auch tagsüber.
  distractors:
    - Ab Einbruch der Dunkelheit, außerdem tagsüber bei jedem schlechten Wetter.
    - Zwischen 18 und 6 Uhr, bei verminderter Sicht auch tagsüber.
    - Ab Sonnenuntergang bis Sonnenaufgang, tagsüber auch im Nebel nicht.
  explanation: Maßgeblich sind der Sonnenstand und die Sicht, nicht die Uhrzeit oder das eigene Gefühl für Dunkelheit. Im Nebel brennen die Lichter deshalb auch am Tag.

- number: 11
  text: Nachts siehst du von einem Schiff nur die Positionslichter. Was kannst du daran ablesen?
  correct: Seine Lage und seine Fahrtrichtung.
  distractors:
    - Seinen Kurs und seine Geschwindigkeit.
    - Seine Position und seine Fahrtrichtung.
    - Seine Lage und seine Entfernung.
  explanation: Topp-, Seiten- und Hecklicht scheinen nur in feste Sektoren und verraten so, wie ein Fahrzeug zu dir liegt und wohin es fährt. Genaue Werte für Kurs, Fahrt oder Position liefern sie nicht.
