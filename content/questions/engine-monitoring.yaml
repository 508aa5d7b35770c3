- number: 52
  text: Du fährst mehrere Stunden unter Motor. Welche drei Anzeigen behältst du besonders im Blick?
  correct: Öldruck, Ladekontrolle und Motortemperatur.
  distractors:
    - Drehzahl, Betriebsstunden und Ladekontrolle.
    - Öldruck, Einspritzdruck und Propellerdrehzahl.
    - Getriebetemperatur, Trimm und Drehzahl.
  explanation: Motortemperatur, Öldruck und Ladekontrolle zeigen, ob Kühlung, Schmierung und Stromversorgung arbeiten. Ein Ausfall kündigt sich hier zuerst an.

- number: 53
  text: Der Motor wird zu heiß. Was kontrollierst du?
  correct: Seeventil, Impellerpumpe, Thermostat und Kühlwasserstand.
  distractors:
    - Seeventil, Kupplung, Thermostat und Kühlwasserstand.
    - Seeventil, Impellerpumpe, Thermostat und Batteriespannung.
    - Anlasser, Impellerpumpe, Tankbelüftung und Kühlwasserstand.
  explanation: 'Überhitzung heißt, dass die Kühlung stockt: Das Seeventil ist zu, Impellerpumpe oder Thermostat sind defekt, oder es fehlt Kühlwasser.'

- number: 54
  text: Der Motor läuft, doch die Ladekontrolle leuchtet weiter. Welcher Fehler passt dazu?
  correct: Ein Defekt an Lichtmaschine oder Regler.
  distractors:
    - Ein Defekt an Anlasser oder Magnetschalter.
    - Eine zu hoch eingestellte Motordrehzahl.
    - Ein Defekt an Ölpumpe oder Druckschalter.
  explanation: Die Ladekontrolle erlischt, sobald die Lichtmaschine Strom liefert. Leuchtet sie weiter, können die Lichtmaschine oder ihr Regler defekt sein.

- number: 55
  text: Nach dem Anlassen geht die Ölkontrollleuchte nicht aus. Woran kann das liegen?
  correct: An der Öldruckpumpe oder am Öldruckschalter.
  distractors:
    - An einem etwas zu hohen Ölstand im Motor.
    - Am FI-Schalter oder am Landstromanschluss.
    - An einer zu hohen Drehzahl im Leerlauf.
  explanation: Die Leuchte meldet fehlenden Öldruck. Entweder baut die Öldruckpumpe wirklich keinen Druck auf, oder der Druckschalter, der ihn misst, ist defekt.
