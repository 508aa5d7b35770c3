- number: 49
  text: Du liegst an der Bootstankstelle. Wie tankst du sicher?
  correct: Motor aus, keine Flamme, keine Schalter betätigen, Überlaufen vorbeugen.
  distractors:
    - Motor im Leerlauf, keine Flamme, keine Schalter betätigen, Überlaufen vorbeugen.
    - Motor aus, keine Flamme, beim Füllen den Lüfter einschalten, Überlaufen vorbeugen.
    - Motor aus, keine Flamme, keine Schalter betätigen, Tank randvoll machen.
  explanation: Kraftstoffdämpfe zünden schon durch einen Funken, also Motor aus, kein offenes Feuer und Finger weg von elektrischen Schaltern. Sorge auch dafür, dass nichts überläuft.

- number: 60
  text: Dein Boot bleibt drei Wochen unbeaufsichtigt im Hafen. Was erledigst du, bevor du gehst?
  correct: Seeventile zu, Hauptschalter des Bordnetzes aus.
  distractors:
    - Seeventile auf, Hauptschalter des Bordnetzes aus.
    - Wassertank auffüllen, Bordnetz eingeschaltet lassen.
    - Tagestank schließen, Kraftstofffilter entwässern.
  explanation: Geschlossene Seeventile verhindern, dass durch einen undichten Schlauch Wasser eindringt. Der ausgeschaltete Hauptschalter schützt vor Kurzschluss und Kabelbrand.
