- number: 258
  text: Dein Ruder ist gebrochen, und das Boot legt sich quer zur See. Wie bringst du den Bug in den Wind?
  correct: Mit einem Treibanker, den ich am Bug ausbringe.
  distractors:
    - Mit einem Treibanker, den ich am Heck ausbringe.
    - Mit je einem Treibanker am Bug und am Heck.
    - Mit kurzen Gasstößen im Vorwärtsgang.
  explanation: Ein Treibanker oder ein geeigneter schwimmfähiger Ersatz bremst das Ende, an dem er hängt. Vorn ausgebracht hält er den Bug im Wind, während das Boot nach Lee treibt.

- number: 259
  text: Die Wellen werden hoch und steil. Weshalb nimmst du Fahrt heraus?
  correct: Damit Seeschlag das Boot nicht beschädigt.
  distractors:
    - Damit das Boot weniger zur Seite rollt.
    - Damit der Motor weniger Kraftstoff verbraucht.
    - Damit der Wind das Boot weniger versetzt.
  explanation: Je schneller das Boot auf eine Welle trifft, desto härter ist der Aufprall. Weniger Fahrt schützt Rumpf, Scheiben und Aufbauten vor Seeschlag.

- number: 275
  text: Sturm ist angesagt. Du stellst den Verschlusszustand her und zurrst alles Lose fest. Was gehört noch zur Vorbereitung?
  correct: Westen anlegen, Rettungsmittel bereithalten, wenn nötig einen Schutzhafen anlaufen.
  distractors:
    - Westen griffbereit legen, Rettungsmittel bereithalten, wenn nötig einen Schutzhafen anlaufen.
    - Westen anlegen, Seenotsignale vorbereiten und auf jeden Fall den Kurs halten.
    - Westen griffbereit legen und Radar, Ruder und Funk mit je einer Person besetzen.
  explanation: Vor schwerem Wetter machst du das Boot dicht, sicherst alles Lose und läufst, wenn nötig und möglich, einen Schutzhafen an. Rettungswesten werden angelegt, nicht nur bereitgelegt.

- number: 278
  text: Bei grober See muss jemand aufs Vordeck. Was verhindert, dass er über Bord geht?
  correct: Ein Sicherheitsgurt, eingepickt in gespannte Leinen oder feste Augen.
  distractors:
    - Ein Sicherheitsgurt, eingepickt in den oberen Draht der Seereling.
    - Eine Rettungsweste, die sich im Wasser von selbst aufbläst.
    - Eine zweite Person, die ihn von der Plicht aus ständig im Auge behält.
  explanation: An Bord hält dich nur ein Sicherheitsgurt, der an gespannten Sicherheitsleinen oder dafür vorgesehenen Punkten eingepickt ist. Die Reling ist zu schwach, und die Weste hilft erst im Wasser.
