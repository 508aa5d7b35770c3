- number: 243
  text: Du peilst einen Leuchtturm, der in der Karte verzeichnet ist. Was stellst du damit fest?
  correct: Seine Richtung, gemessen als Winkel.
  distractors:
    - Seine Entfernung, gemessen in Seemeilen.
    - Seine Höhe, gemessen über dem Wasser.
    - Deinen Koppelort, gemessen ab dem Turm.
  explanation: Beim Peilen misst du den Winkel, unter dem ein bekanntes, festes Objekt zu sehen ist. Das ergibt seine Richtung, aber noch keine Entfernung.

- number: 244
  text: Was zeichnest du in die Seekarte ein, um eine Standlinie zu bekommen?
  correct: Die rechtweisende Peilung eines bekannten Kirchturms.
  distractors:
    - Die unberichtigte Kompasspeilung eines bekannten Kirchturms.
    - Die rechtweisende Peilung einer vorbeifahrenden Fähre.
    - Den rechtweisenden Kurs seit dem letzten Hafen.
  explanation: Eine Standlinie braucht ein festes Objekt mit bekannter Position. Seine Peilung trägst du rechtweisend ein, weil die Seekarte nach geografisch Nord ausgerichtet ist.

- number: 245
  text: Der Gezeitenstrom setzt quer zu deinem Kurs. Was gibt die Stromversetzung an?
  correct: Wohin und wie weit dein Boot über Grund versetzt wird.
  distractors:
    - Wohin und wie weit dein Boot durchs Wasser versetzt wird.
    - Wohin und wie schnell das Wasser an dieser Stelle fließt.
    - Um wie viel Grad dein Kompass vom Kurs abweicht.
  explanation: Der Strom trägt das Boot mit dem Wasser fort. Die Versetzung zeigt sich deshalb über Grund und wird mit Richtung und Distanz angegeben.

- number: 246
  text: Seitenwind drückt dein Boot nach Lee. Was beschreibt die Windversetzung?
  correct: Richtung und Distanz, um die du über Grund versetzt wirst.
  distractors:
    - Richtung und Stärke des Windes, der auf den Rumpf trifft.
    - Richtung und Höhe der Windsee, die das Boot seitlich trifft.
    - Den Winkel, um den der Wind die Kompassanzeige ablenkt.
  explanation: Windversetzung meint die Wirkung auf das Schiff, nicht den Wind selbst. Wie die Stromversetzung wird sie über Grund gemessen, nach Richtung und Distanz.

- number: 247
  text: Du willst deinen Koppelort in die Seekarte eintragen. Woraus ermittelst du ihn?
  correct: Aus Kursen, Distanzen und absehbaren Einflüssen wie Strom.
  distractors:
    - Aus dem Schnittpunkt zweier Peilungen fester Landmarken.
    - Aus Kursen, Distanzen und mehreren Peilungen anderer Schiffe.
    - Aus der geloteten Tiefe und den Tiefenlinien der Karte.
  explanation: 'Koppeln heißt rechnen und zeichnen statt beobachten: Vom letzten bekannten Ort trägst du Kurse und Distanzen ab und beziehst vorhersehbare Einflüsse wie Wind und Strom ein.'
