- number: 20
  text: Was schreibt dir die Zahl auf dieser Tafel vor?
  correct: Mindestens so viele Meter Abstand vom Standort der Tafel.
  distractors:
    - Höchstens so viele Meter Abstand vom Standort der Tafel.
    - Mindestens so viele Meter Abstand zum Vordermann.
    - Höchstens so viele km/h auf dieser Seite des Fahrwassers.
  explanation: Die Zahl im schwarzen Pfeilfeld ist ein Mindestabstand in Metern. Er zählt vom Aufstellungsort der Tafel und gilt auf der folgenden Strecke.

- number: 21
  text: Vor einer Klappbrücke steht diese Tafel. Was verlangt sie?
  correct: Hier anhalten und warten, bis die Durchfahrt frei ist.
  distractors:
    - Hier einen langen Ton geben und dann weiterfahren.
    - Hier umkehren, weil die Strecke dauernd gesperrt ist.
    - Hier umkehren, sofern du ein Sportboot führst.
  explanation: Der schwarze Balken wirkt wie eine Haltelinie. Das Haltegebot steht vor beweglichen Brücken, Sperrwerken und Schleusen und gilt bis zur Freigabe.

- number: 24
  text: Wozu fordert dich dieses Zeichen auf?
  correct: Einen langen Ton zu geben.
  distractors:
    - Einen kurzen Ton zu geben.
    - Zwei lange Töne zu geben.
    - Vor der Tafel anzuhalten.
  explanation: 'Der Punkt auf der Haupttafel heißt nur: Schallsignal geben. Welches, steht auf der Zusatztafel, und ein Strich bedeutet dort einen langen Ton.'

- number: 25
  text: Was gilt auf einer Wasserfläche mit diesen Tafeln?
  correct: Wasserski und Wassermotorräder sind hier erlaubt.
  distractors:
    - Wasserski und Wassermotorräder haben hier Vorfahrt.
    - Wasserski und Wassermotorräder brauchen hier eine Genehmigung.
    - Wasserski und Wassermotorräder dürfen hier nur üben.
  explanation: Die blauen Tafeln geben eine Wasserfläche für die abgebildete Sportart frei. Vorfahrt verleihen sie nicht, und eine Übungsstrecke bezeichnen sie auch nicht.

- number: 26
  text: Du passierst diese Tafel. Was ändert sich?
  correct: Ein zuvor angezeigtes Gebot oder Verbot endet.
  distractors:
    - Du darfst ab hier das Fahrwasser queren.
    - Du musst ab hier auf die andere Fahrwasserseite.
    - Die Strecke einer Seilfähre beginnt.
  explanation: Der weiße Schrägstrich auf Blau hebt die vorherige Anordnung auf. Hier endet die Strecke, für die ein Gebot oder Verbot galt.

- number: 176
  text: Wie liest du die Zahl auf dieser Tafel?
  correct: Als Höchsttempo in km/h durchs Wasser, im Nord-Ostsee-Kanal über Grund.
  distractors:
    - Als Höchsttempo in Knoten durchs Wasser, im Nord-Ostsee-Kanal über Grund.
    - Als Höchsttempo in km/h über Grund, im Nord-Ostsee-Kanal durchs Wasser.
    - Als Mindestabstand in Metern, im Nord-Ostsee-Kanal vom Ufer aus.
  explanation: Die Tafel nennt die Höchstgeschwindigkeit in km/h, nicht in Knoten. Sie gilt für die Fahrt durchs Wasser, nur im Nord-Ostsee-Kanal für die Fahrt über Grund.
