- number: 122
  text: Im Nebel hörst du jede Minute dieses Signal und sonst nichts. Wer gibt es?
  correct: Ein Ankerlieger unter 100 m Länge.
  distractors:
    - Ein Ankerlieger ab 100 m Länge.
    - Ein gestopptes Maschinenfahrzeug.
    - Der letzte Anhang eines Schleppverbands.
  explanation: Fünf Sekunden rasches Glockenläuten pro Minute ist das Nebelsignal vor Anker. Folgt kein Gong, ist das Fahrzeug kürzer als 100 m.
  soundSignal: [bell]

- number: 123
  text: Diese beiden Klänge folgen im Nebel jede Minute direkt aufeinander. Von wem stammen sie?
  correct: Von einem Ankerlieger ab 100 m Länge.
  distractors:
    - Von einem Ankerlieger unter 100 m Länge.
    - Von einem Fischer beim Einholen der Netze.
    - Von einem Schleppverband über 200 m Länge.
  explanation: Ab 100 m Länge läutet ein Ankerlieger vorn die Glocke und schlägt gleich danach achtern den Gong. So hörst du, wo das Schiff anfängt und endet.
  soundSignal: [bell, gong]

- number: 124
  text: Du ankerst im Nebel, und Motorengeräusch kommt näher. Mit welchem Pfeifensignal darfst du zusätzlich deinen Standort anzeigen?
  correct: Kurz, lang, kurz (●▬●).
  distractors:
    - Lang, kurz, kurz (▬●●).
    - Lang, lang, kurz (▬▬●).
    - Kurz, kurz, kurz (●●●).
  explanation: Neben der Glocke darf jeder Ankerlieger kurz, lang, kurz geben. Die Pfeife trägt weiter und zeigt einem herankommenden Fahrzeug, wo er liegt.

- number: 141
  text: Du tastest dich durch den Nebel und hörst voraus dieses Signal. Was bedeutet es?
  correct: 'Ein Ankerlieger warnt: Du kommst ihm gefährlich nahe.'
  distractors:
    - 'Ein Schiff meldet: Seine Maschine läuft rückwärts.'
    - 'Ein Schiff meldet: Es hat gestoppt und treibt.'
    - 'Ein Polizeiboot verlangt: Du sollst anhalten.'
  explanation: Kurz, lang, kurz ist das Warnsignal eines Ankerliegers. Er kann selbst nicht ausweichen und macht deshalb auf die gefährliche Annäherung aufmerksam.
  soundSignal: [short, long, short]
