- number: 50
  text: Dein Schlauchboot hat einen Außenborder, aber kein Ruderblatt. Was lässt es in die Kurve gehen?
  correct: Der Schraubenstrom des seitlich geschwenkten Propellers.
  distractors:
    - Der Wasserwiderstand des seitlich geschwenkten Propellers.
    - Der Schraubenstrom der steiler angestellten Propellerflügel.
    - Der Wasserwiderstand der steiler angestellten Propellerflügel.
  explanation: Mit dem Außenborder schwenkst du die Richtung des Propellers und damit den Schraubenstrom. Dieser Schub drückt das Heck herum; ohne ihn lenkt das Boot kaum.

- number: 51
  text: Du setzt mit Einbaumotor und starrer Welle zurück. Warum reagiert das Boot zunächst nicht auf das Ruder?
  correct: Das Ruderblatt wird noch nicht vom Wasser angeströmt.
  distractors:
    - Der Radeffekt erzeugt Unterdruck am Ruder.
    - Das Ruderblatt sitzt zu weit vom Propeller entfernt.
    - Der Schraubenstrom hält das Ruder fest.
  explanation: Ein Ruder wirkt nur, wenn Wasser daran entlangströmt. Rückwärts geht der Schraubenstrom nach vorn, vom Ruder weg; angeströmt wird es erst, wenn das Boot Fahrt aufnimmt.
