- number: 35
  text: Du läufst den Steg gegen Wind und Strom an. Welchen Vorteil hast du dadurch?
  correct: Das Boot wird gebremst und bleibt dabei gut steuerbar.
  distractors:
    - Das Boot erzeugt weder Sog noch Wellenschlag.
    - Das Boot braucht weniger Wasser unter dem Kiel.
    - Das Boot ist beim Aufstoppen frei vom Radeffekt.
  explanation: Wind und Strom von vorn bremsen das Boot, während das Ruder weiter angeströmt wird. So manövrierst du auch bei wenig Fahrt über Grund sicher.

- number: 40
  text: Du willst längsseits an eine Pier gehen. Wie steuerst du sie am besten an?
  correct: Flach, in spitzem Winkel.
  distractors:
    - Frontal, im rechten Winkel.
    - Steil, mit etwa 65 Grad.
    - Im Bogen, in stumpfem Winkel.
  explanation: Je spitzer der Anlaufwinkel, desto weniger muss das Boot noch drehen, um parallel zur Pier zu liegen. Auch eine Berührung fällt dann sanfter aus.
