- number: 67
  text: Der Hersteller deiner aufblasbaren Rettungsweste nennt keine kürzere Frist. Wann muss sie spätestens zur Wartung?
  correct: Nach zwei Jahren.
  distractors:
    - Nach einem Jahr.
    - Nach drei Jahren.
    - Nach fünf Jahren.
  explanation: Auslöser, Patrone und Schwimmkörper altern auch unbenutzt. Für aufblasbare Rettungsmittel gilt die Frist des Herstellers, spätestens nach zwei Jahren ist die Wartung fällig.

- number: 70
  text: Du bist mit einem anderen Boot zusammengestoßen. Was ist in jedem Fall deine Pflicht?
  correct: Helfen, so lange wie nötig bleiben und die Daten austauschen.
  distractors:
    - Helfen, so lange wie nötig bleiben und ein Notsignal geben.
    - Helfen, so lange wie nötig bleiben und die Wasserschutzpolizei rufen.
    - Die Daten austauschen, weiterfahren und vom Hafen aus Hilfe schicken.
  explanation: Nach einer Kollision hilfst du zuerst und bleibst, bis niemand mehr Beistand braucht. Damit sich der Schaden klären lässt, tauscht ihr außerdem alle nötigen Daten aus.

- number: 276
  text: Ein Crewmitglied treibt neben dem Boot, die Leinenverbindung steht. Welche Ausrüstung hilft, es an Bord zu holen?
  correct: Rettungsschlaufe, Talje am Großbaum, Bergenetz, Badeleiter.
  distractors:
    - Rettungsschlaufe, Treibanker am Heck, Bergenetz, Badeleiter.
    - Rettungsschlaufe, Talje am Großbaum, Ankerkette, Badeleiter.
    - Markierungsboje, Talje am Großbaum, Bergenetz, Treibanker.
  explanation: Die Leine hält die Person am Boot, und hinauf kommt sie über die Badeleiter oder mit Rettungsschlaufe, Bergenetz und einer Talje am Großbaum. Boje, Treibanker und Kette heben niemanden.

- number: 277
  text: Euer Boot ist gekentert und treibt kieloben, das Ufer ist in Sicht. Was tut ihr?
  correct: Zusammen am Boot bleiben, Kräfte sparen, auf euch aufmerksam machen.
  distractors:
    - Den besten Schwimmer losschicken, am Boot bleiben, Kräfte sparen.
    - Zusammen am Boot bleiben, euch warm strampeln, die Papiere bergen.
    - Zusammen zum Ufer schwimmen, Pausen machen, dabei um Hilfe rufen.
  explanation: Der Rumpf trägt und ist viel besser zu sehen als ein Kopf im Wasser. Bleibt deshalb gemeinsam am Boot, spart Kraft und macht Helfer auf euch aufmerksam.
