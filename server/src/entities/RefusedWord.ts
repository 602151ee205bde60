import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('refused_word')
export class RefusedWord {
    @PrimaryColumn('integer')
    position!: number;

    /** As the admin typed it. */
    @Column('text')
    word!: string;

    /** As it is looked for. */
    @Column('text')
    folded!: string;
}
