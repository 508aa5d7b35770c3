- number: 39
  text: Der Anker ist gefallen. Welche Beobachtung zeigt dir, dass er hält?
  correct: Die Kette ruckt nicht, die Ankerpeilung bleibt gleich.
  distractors:
    - Die Kette ruckt nicht, die Ankerpeilung wandert aus.
    - Die Kette ruckt leicht, der Kompasskurs bleibt gleich.
    - Die Kette ruckt leicht, das Boot schwojt nicht mehr.
  explanation: Ein schleifender Anker ruckt, das fühlst du mit der Hand an Kette oder Leine. Bleibt es ruhig und steht auch die Ankerpeilung, hält er, selbst wenn das Boot schwojt.

- number: 171
  text: Du suchst auf einer Seeschifffahrtsstraße einen Ankerplatz. Welche Aufzählung nennt nur verbotene Stellen?
  correct: Fahrwasser, Engstellen, Hafeneinfahrten, Fährstrecken, 200 m neben einem Wrack.
  distractors:
    - Fahrwasser, Schleusenzufahrten, Brückenstrecken, 500 m neben einer Kabeltonne.
    - Engstellen, Siele, unübersichtliche Krümmungen, 600 m hinter einem Ankerverbotszeichen.
    - Anlegestellen, Zufahrten zum Nord-Ostsee-Kanal, offene Buchten abseits des Fahrwassers.
  explanation: Tabu sind Fahrwasser, Engstellen, unübersichtliche Krümmungen, Hafen- und Schleusenzufahrten, Fähr- und Brückenstrecken. Zu Wracks, Hindernissen, Kabeltonnen und Verbotszeichen hältst du 300 m Abstand.
