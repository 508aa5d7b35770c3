- number: 242
  text: Du rechnest einen Kurs um und brauchst die Ablenkung deines Magnetkompasses. Wo steht sie?
  correct: In der Deviationstabelle deines Bootes.
  distractors:
    - In der Kompassrose deiner Seekarte.
    - In der Anleitung des Kompassherstellers.
    - Im Seehandbuch deines Reviers.
  explanation: Die Ablenkung (Deviation) entsteht durch Eisen und Elektrik an Bord und ist auf jedem Schiff anders. Deshalb hat jedes seine eigene Deviationstabelle.

- number: 248
  text: Du baust einen Magnetkompass ein. Welcher Einbau ist richtig?
  correct: Steuerstrich parallel zur Kiellinie, gut ablesbar, fern von Eisen.
  distractors:
    - Steuerstrich quer zur Kiellinie, gut ablesbar, fern von Eisen.
    - Steuerstrich parallel zur Kiellinie, gut ablesbar, auf einer Eisenplatte.
    - Steuerstrich nach Norden gerichtet, gut ablesbar, fern von Eisen.
  explanation: Am Steuerstrich liest du den Kurs ab, darum muss er parallel zur Kiellinie liegen. Der Kompass selbst muss gut ablesbar sein, und Eisen in der Nähe würde ihn ablenken.
