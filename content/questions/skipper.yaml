- number: 1
  text: Ihr chartert zu dritt, alle haben den Führerschein. Wer das Boot führt, ist noch offen. Was muss vor dem Ablegen geschehen?
  correct: Ihr bestimmt eine Person zum verantwortlichen Schiffsführer.
  distractors:
    - Nichts, denn ihr tragt die Verantwortung zu gleichen Teilen.
    - Nichts, denn Schiffsführer ist immer, wer gerade steuert.
    - Wer den Führerschein am längsten hat, muss übernehmen.
  explanation: Auf jedem Boot trägt genau eine Person die Verantwortung, und ein Führerschein allein macht niemanden dazu. Steht der Schiffsführer nicht fest, wird er vor der Fahrt bestimmt.

- number: 2
  text: Wer durch Krankheit, Alkohol oder Drogen nicht sicher fahren kann, darf kein Boot führen. Ab welchem Blutalkoholwert gilt das Verbot auch ohne Ausfallerscheinungen?
  correct: Ab 0,5 ‰.
  distractors:
    - Ab 0,3 ‰.
    - Ab 0,8 ‰.
    - Ab 1,1 ‰.
  explanation: Die feste Grenze liegt bei 0,5 ‰, auch für alle, die selbstständig Kurs oder Tempo bestimmen. Wer körperlich, geistig oder durch Rauschmittel beeinträchtigt ist, darf schon darunter nicht fahren.

- number: 76
  text: Wer muss auf einem Sportboot dafür einstehen, dass die Verkehrsregeln eingehalten werden?
  correct: Entweder der Fahrzeugführer oder sein Stellvertreter.
  distractors:
    - Stets Fahrzeugführer und Stellvertreter gemeinsam.
    - Entweder der Eigner oder der Vercharterer des Bootes.
    - Der Rudergänger, auch wenn er nur auf Anweisung steuert.
  explanation: 'Verantwortlich ist, wer das Fahrzeug gerade führt: entweder der Fahrzeugführer selbst oder der Stellvertreter, dem er die Führung übergeben hat.'

- number: 77
  text: Was verlangt die seemännische Sorgfaltspflicht von dir?
  correct: Mehr Vorsicht als vorgeschrieben, wenn Seemannsbrauch oder Lage es gebieten.
  distractors:
    - Die Vorsicht, die in KVR und SeeSchStrO ausdrücklich vorgeschrieben ist, mehr nicht.
    - Die wörtliche Befolgung der Ausweichregeln, auch wenn dadurch Gefahr entsteht.
    - Besondere Vorsicht erst dann, wenn die Verkehrszentrale dazu auffordert.
  explanation: 'Vorschriften können nicht jede Lage erfassen. Die Sorgfaltspflicht geht deshalb über sie hinaus: Du tust auch das, was Seemannsbrauch und besondere Umstände verlangen.'

- number: 78
  text: Du legst gleich mit Crew und Gästen ab. Wie sorgst du dafür, dass sie Rettungsmittel, Feuerlöscher und den Schutz vor dem Überbordfallen kennen?
  correct: Ich weise alle selbst ein und rate, die Rettungsweste ständig zu tragen.
  distractors:
    - Ich weise nur die Gäste ein und rate ihnen, die Rettungsweste zu tragen.
    - Ich weise nur die Crew ein, weil sie sich im Notfall um die Gäste kümmert.
    - Ich fordere alle auf, die Anleitungen an Bord selbst durchzulesen.
  explanation: Im Notfall muss jeder an Bord Bescheid wissen. Deshalb unterrichtet der Fahrzeugführer Besatzung und Gäste vor der Fahrt selbst und überlässt das nicht ihrer eigenen Lektüre.
