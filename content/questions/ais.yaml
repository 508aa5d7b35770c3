- number: 272
  text: Du rüstest dein Boot mit AIS aus. Wofür ist dieses System in erster Linie da?
  correct: Um Zusammenstöße zu verhüten.
  distractors:
    - Um die eigene Position zu bestimmen.
    - Um Wetterberichte zu empfangen.
    - Um Seenotrufe auszusenden.
  explanation: Per AIS teilen Schiffe einander laufend Position, Kurs und Fahrt mit. So erkennst du gefährliche Annäherungen früh, und genau das dient der Kollisionsverhütung.

- number: 273
  text: Du tippst auf dem Plotter das AIS-Symbol eines Frachters an. Welche Arten von Daten sendet er?
  correct: Statische, dynamische und reisebezogene Daten.
  distractors:
    - Statische und dynamische Daten sowie das Wetter.
    - Statische und reisebezogene, aber keine dynamischen Daten.
    - Dynamische Daten und sein aktuelles Radarbild.
  explanation: 'AIS überträgt drei Gruppen: statische Schiffsdaten wie den Namen, dynamische wie Position und Kurs und reisebezogene wie den Zielhafen.'
