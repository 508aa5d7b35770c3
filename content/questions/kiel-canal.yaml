- number: 173
  text: Du wartest mit deinem Sportboot vor der Schleuse Kiel-Holtenau. Welches Licht gibt dir die Einfahrt frei?
  correct: Ein unterbrochenes weißes Licht.
  distractors:
    - Ein unterbrochenes grünes Licht.
    - Ein weißes Funkellicht.
    - Zwei feste grüne Lichter.
  explanation: 'Am Nord-Ostsee-Kanal haben Sportfahrzeuge ein eigenes Einfahrtsignal: ein einzelnes weißes unterbrochenes Licht. Grüne Lichter gelten dort nicht für sie.'

- number: 174
  text: Du planst eine Fahrt durch den Nord-Ostsee-Kanal. Wo stehen die besonderen Verkehrsregeln dafür?
  correct: In der SeeSchStrO und den Bekanntmachungen der GDWS.
  distractors:
    - In der SeeSchStrO und einer eigenen Anlage der KVR.
    - In der Binnenschifffahrtsstraßen-Ordnung und den KVR.
    - Im Seeaufgabengesetz und den Nachrichten für Seefahrer.
  explanation: Der Kanal ist eine Seeschifffahrtsstraße. Die SeeSchStrO enthält ergänzende Vorschriften für ihn, die örtlichen Einzelheiten macht die GDWS bekannt.

- number: 175
  text: Du bist in einer Weiche des Nord-Ostsee-Kanals. Der Signalmast zeigt übereinander drei rote unterbrochene Lichter. Was tust du?
  correct: Ich warte in der Weiche, bis das Signal aufgehoben ist.
  distractors:
    - Ich fahre weiter, denn es gilt nur für die Berufsschifffahrt.
    - Ich fahre langsam weiter und vermeide Wellenschlag.
    - Ich kehre um, denn der Kanal ist dauerhaft gesperrt.
  explanation: Das Signal verbietet allen Fahrzeugen die Ausfahrt aus der Weiche, auch Sportbooten. Es gilt nur vorübergehend, du wartest also seine Aufhebung ab.
