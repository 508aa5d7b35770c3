- number: 59
  text: Du hast noch keinen Führerschein und willst ein Elektroboot fahren. Wie viel darf der Motor im Dauerbetrieb (S1) höchstens leisten?
  correct: 7,5 kW.
  distractors:
    - 3,68 kW.
    - 11,03 kW.
    - 15 kW.
  explanation: Elektromotoren sind bis 7,5 kW in der Betriebsart S1 (Dauerbetrieb) führerscheinfrei. Die höhere Grenze von 11,03 kW gilt nur für Verbrennungsmotoren.

- number: 75
  text: Welches dieser Sportboote darfst du auf einer Seeschifffahrtsstraße ohne Fahrerlaubnis führen?
  correct: Ein Motorboot mit einem Benzinmotor von 11,03 kW (15 PS).
  distractors:
    - Ein Motorboot mit einem Elektromotor von 11 kW Dauerleistung.
    - Eine Segelyacht mit 20-kW-Diesel, solange der Motor aus ist.
    - Ein Schlauchboot mit 15-kW-Benziner, solange es langsam fährt.
  explanation: Führerscheinfrei sind Boote ohne Motor sowie Verbrenner bis 11,03 kW (15 PS) und Elektromotoren bis 7,5 kW (S1). Es zählt die größte mögliche Nutzleistung, nicht die gerade genutzte.
