- number: 72
  text: Was rechtfertigt ein Notsignal?
  correct: Menschen brauchen Hilfe, weil Leib oder Leben bedroht sind.
  distractors:
    - Das Boot ist manövrierunfähig, auch wenn niemand in Gefahr ist.
    - Ein hoher Sachschaden droht, auch wenn niemand in Gefahr ist.
    - Auslaufender Kraftstoff bedroht die Umwelt, aber keine Menschen.
  explanation: Notsignale lösen eine Rettungsaktion aus und sind Menschen in Gefahr vorbehalten. Eine Panne, ein Sachschaden oder eine Umweltgefahr allein genügt nicht.

- number: 279
  text: Welche Aufzählung enthält ausschließlich Notsignale?
  correct: Rote Handfackel, ●●●▬▬▬●●●, MAYDAY, Flaggen NC, EPIRB.
  distractors:
    - Orangefarbene Handfackel, ●●●▬▬▬●●●, MAYDAY, Flaggen NC, DSC-Alarm.
    - Rote Handfackel, ▬▬▬●●●▬▬▬, MAYDAY, Flaggen NC, EPIRB.
    - Weiße Leuchtkugel, ●●●▬▬▬●●●, MAYDAY, Flagge L, DSC-Alarm.
  explanation: Fackeln und Leuchtsterne sind in Seenot rot, nur Rauch ist orange. SOS beginnt mit drei kurzen Zeichen, MAYDAY gehört zum Sprechfunk, und die Flaggen NC stehen ohne Ball.

- number: 280
  text: Eine Yacht hat die Flagge N über der Flagge C gesetzt. Was teilt sie mit?
  correct: Sie ist in Seenot.
  distractors:
    - Sie hat Gefahrgut an Bord.
    - Sie legt gleich ab.
    - Sie ist im Behördeneinsatz.
  explanation: N über C ist das Notzeichen des Internationalen Signalbuchs. Das Fahrzeug ist in Seenot und braucht Hilfe.

- number: 281
  text: Das Nebelhorn eines Bootes ertönt ohne Unterbrechung. Wie deutest du das?
  correct: Als Seenotsignal.
  distractors:
    - Als Achtungssignal.
    - Als Bleib-weg-Signal.
    - Als Ankersignal.
  explanation: Alle gewöhnlichen Schallsignale haben Pausen. Der Dauerton eines Nebelsignalgeräts ist dem Seenotfall vorbehalten.

- number: 282
  text: Jemand gibt mit Lampe oder Horn diese Folge. Was bedeutet sie?
  correct: Ich bin in Seenot.
  distractors:
    - Ich will überholen.
    - Bleib weg von mir.
    - Ich ankere hier.
  explanation: Dreimal kurz, dreimal lang, dreimal kurz ist das Morsezeichen SOS. Es bedeutet Seenot, gleich ob es mit Licht oder Schall gegeben wird.
  soundSignal: [short, short, short, long, long, long, short, short, short]

- number: 283
  text: Am Horizont steigt eine Rakete mit rotem Leuchtstern auf. Wovon gehst du aus?
  correct: Dort ist jemand in Seenot.
  distractors:
    - Dort läuft eine Schießübung.
    - Dort wird eine Regatta gestartet.
    - Dort soll jemand anhalten.
  explanation: Rote Leuchtsterne sind ein Seenotsignal. Bei Übungen von Bundeswehr oder Bundespolizei werden weiße Sterne geschossen.

- number: 284
  text: Durchs Fernglas erkennst du auf einem Kutter diese Flaggen. Was ist dort los?
  correct: Er ist in Seenot und braucht Hilfe.
  distractors:
    - Er hat gefährliche Güter geladen.
    - Er fährt im Auftrag einer Behörde.
    - Er verlässt gerade seinen Liegeplatz.
  explanation: Die blau-weiß karierte Flagge N über der gestreiften Flagge C ergibt das Flaggensignal NC. Es bedeutet Seenot.

- number: 285
  text: Ein Boot zeigt eine dieser Kombinationen. Was heißt das?
  correct: Es ist in Seenot.
  distractors:
    - Es liegt vor Anker.
    - Es ist manövrierbehindert.
    - Es hat Gefahrgut geladen.
  explanation: Eine viereckige Flagge mit einem Ball darüber oder darunter ist ein Seenotsignal. Auf die Farbe kommt es nicht an, so lässt es sich mit Bordmitteln setzen.
